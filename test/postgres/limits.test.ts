import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { DAY_MS, toInstant } from '@loafbook/core/calendar';
import { LIMITS } from '@loafbook/core/limits';

import { summarizeResults } from '../contract/context';
import {
  ALL_DAYS,
  createStockedBakery,
  LOAF_PRICE,
  type StockedBakery,
} from '../support/stockedBakery';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let bakery: StockedBakery;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  bakery = await createStockedBakery(server);
});
afterAll(() => server.close());

function createExpense(fields: object) {
  const expense = bakery.createExpense();
  return { ...expense, data: { ...(expense.data as object), ...fields } };
}

function createPaddedExpense(dataLength: number) {
  const unpaddedLength = JSON.stringify(createExpense({ padding: '' }).data).length;
  return createExpense({ padding: 'a'.repeat(dataLength - unpaddedLength) });
}

function createReceipt(lineCount: number, fields: object = {}) {
  const { owner, outletId, loafId: itemId } = bakery;
  const line = { itemId, qty: 1000, costPerPurchaseUnit: 1, ...fields };
  return owner.createRecord('stock.receive', { outletId, lines: Array(lineCount).fill(line) });
}

function createSplitSale(paymentCount: number) {
  const sale = bakery.createSale(paymentCount);
  const payments = Array(paymentCount).fill({ method: 'cash', amount: LOAF_PRICE });
  return { ...sale, data: { ...(sale.data as object), payments } };
}

describe.each<[keyof typeof LIMITS, string, (size: number) => object]>([
  ['nameLength', 'category', (length) => createExpense({ category: 'ẹ'.repeat(length) })],
  ['noteLength', 'note', (length) => createExpense({ note: '₦'.repeat(length) })],
  ['money', 'amount', (amount) => createExpense({ amount })],
  ['quantity', 'lines.0.qty', (qty) => createReceipt(1, { qty })],
  ['units', 'lines.0.units', (units) => bakery.createSale(units, { offline: true })],
  ['linesPerRecord', 'lines', createReceipt],
  ['paymentsPerSale', 'payments', createSplitSale],
  ['recordDataLength', 'data', createPaddedExpense],
])('LIMITS.%s', (name, field, createRecord) => {
  it('accepts a record at the limit', async () => {
    const results = await bakery.owner.pushRecords([createRecord(LIMITS[name])]);
    expect(summarizeResults(results)).toEqual(['accepted']);
  });

  it('rejects only the record past the limit, and names the field and the limit', async () => {
    const records = [createRecord(LIMITS[name] + 1), bakery.createSale(1)];
    const results = await bakery.owner.pushRecords(records);

    expect(summarizeResults(results)).toEqual(['invalid_record', 'accepted']);
    expect(results[0]!.message).toMatch(new RegExp(`${field}: Too big.*<=${LIMITS[name]}\\b`));
  });
});

it('accepts a receipt with the most lines and the longest numbers', async () => {
  const { linesPerRecord, quantity, money } = LIMITS;
  const fields = { qty: quantity, factor: quantity, costPerPurchaseUnit: money };
  const results = await bakery.owner.pushRecords([createReceipt(linesPerRecord, fields)]);
  expect(summarizeResults(results)).toEqual(['accepted']);
});

it('rejects a record whose valid amounts multiply beyond a safe integer', async () => {
  const receipt = createReceipt(1, { qty: LIMITS.quantity, costPerPurchaseUnit: LIMITS.money });
  expect(summarizeResults(await bakery.owner.pushRecords([receipt]))).toEqual(['amount_too_large']);
});

it('refuses a report whose days sum beyond a safe integer', async () => {
  const { owner, outletId, loafId: itemId } = bakery;
  const qty = 5_000_000;
  const fields = { qty, costPerPurchaseUnit: LIMITS.money };
  const at = toInstant(server.clock.now() - DAY_MS);
  await owner.saveRecords([
    { ...createReceipt(1, fields), at, offline: true },
    owner.createRecord('stock.waste', { outletId, itemId, qty, reason: 'Mould' }),
    createReceipt(1, fields),
  ]);

  await expect(owner.get('/reports/profit', ALL_DAYS)).rejects.toThrow('range overflows');
});

it('refuses too many lines without parsing them', async () => {
  const receipt = createReceipt(LIMITS.linesPerRecord + 1, { itemId: 'invalid' });
  const [result] = await bakery.owner.pushRecords([receipt]);

  expect(result!.message).toContain('lines: Too big');
  expect(result!.message).not.toContain('itemId');
});

it('sends devices only the start of an oversized record', async () => {
  const expense = createPaddedExpense(1_000_000);
  await bakery.owner.pushRecords([expense]);
  const { books } = await bakery.owner.pullAll();
  expect(books.getRow('rejection', expense.id)!.dataJson.length).toBeLessThan(2000);
});

it.each([
  ['/sync/push', 4 * 1024 * 1024],
  ['/approvals', 64 * 1024],
  ['/invites', 16 * 1024],
])('refuses a body for %s over %d bytes before it is uploaded', async (path, limit) => {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': limit + 1 };
  const request = createRequest(server.url + path, { method: 'POST', headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const body = await readJson(response);
  request.destroy();

  expect(body).toEqual({
    code: 'payload_too_large',
    message: `The request body exceeds ${limit} bytes`,
  });
});
