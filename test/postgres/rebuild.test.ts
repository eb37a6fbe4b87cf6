import { DAY_MS, toInstant } from '@loafbook/core/calendar';
import { rebuildCaches } from '@loafbook/server/reports/rebuildCaches';

import { createBakeRecords, createStockedBakery, writeRows } from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('finds no difference after more trade than one read returns', async () => {
  const bakery = await createStockedBakery(server);
  const { owner, createSale, createSales, createExpense } = bakery;
  await owner.saveRecords([
    ...createBakeRecords(bakery),
    ...createSales(1100, { offline: true }),
    createSale(3, { offline: true, at: toInstant(server.clock.now() - 90 * DAY_MS) }),
    createExpense(),
  ]);
  expect(await rebuildCaches(server, bakery.bakeryId)).toEqual([]);
});

it('reports wrong, missing and surplus rows, and sends devices the corrections', async () => {
  const { owner, bakeryId, createSale } = await createStockedBakery(server);
  await owner.saveRecords([createSale(3)]);
  const { books } = await owner.pullAll();
  const level = books.listRows('stockLevel')[0]!;
  const total = books.listRows('dailyTotal')[0]!;
  await writeRows(server, bakeryId, [
    { kind: 'stockLevel', id: level.id, row: { ...level, qty: fromUnits(1) } },
    { kind: 'dailyTotal', id: total.id, row: null },
    { kind: 'dailyTotal', id: 'surplus', row: { ...total, id: 'surplus' } },
  ]);
  const { cursor } = await owner.pullAll();

  expect(await rebuildCaches(server, bakeryId)).toMatchObject([
    { id: level.id, stored: { qty: fromUnits(1) }, expected: level },
    { id: 'surplus', expected: null },
    { id: total.id, stored: null, expected: total },
  ]);
  const { changes } = await owner.pullAll({ since: cursor });
  expect(changes.map(({ row }) => row)).toEqual([level, null, total]);
});
