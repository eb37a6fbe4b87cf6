import {
  fromNaira,
  fromUnits,
  TestBakery,
  type RecordOptions,
} from '@loafbook/test/support/testBakery';

import { MINUTE_MS } from '../calendar';

let bakery: TestBakery;
let itemId: string;
beforeEach(() => {
  bakery = new TestBakery();
  itemId = bakery.addProduct();
  bakery.receiveStock(itemId, fromUnits(10), fromNaira(600));
});

function countLoaves(units: number, options?: RecordOptions, ageMs = 0) {
  const lines = [{ itemId, countedQty: fromUnits(units), ageMs }];
  const recordId = bakery.submitRecord(
    'stock.count',
    { outletId: bakery.outletId, lines },
    options
  );
  return bakery.listRows('adjustmentRequest').find((request) => request.recordId === recordId)!.id;
}

const sellLoaves = (units: number, options?: RecordOptions) =>
  bakery.submitRecord('sale.make', bakery.buildSale(itemId, units), options);
const decideRequest = (requestId: string, status: 'approved' | 'declined' = 'approved') =>
  bakery.submitRecord('stock.decide', { requestIds: [requestId], status });
const getOutcome = () => ({
  units: bakery.getStock(itemId) / 1000,
  lostUnits: bakery.getProfit().losses.count / fromNaira(600),
});

test("a Manager's count applies at once", () => {
  countLoaves(8);
  expect(getOutcome()).toEqual({ units: 8, lostUnits: 2 });
});

test('a count of an item that never moved finds stock', () => {
  itemId = bakery.addProduct();
  countLoaves(3);
  expect(getOutcome().units).toBe(3);
});

test("a storekeeper's count moves the difference measured at count time", () => {
  const requestId = countLoaves(8, { role: 'storekeeper' });
  sellLoaves(5);
  decideRequest(requestId);
  expect(getOutcome()).toEqual({ units: 3, lostUnits: 2 });
});

test('a declined count moves nothing', () => {
  decideRequest(countLoaves(8, { role: 'storekeeper' }), 'declined');
  expect(getOutcome()).toEqual({ units: 10, lostUnits: 0 });
});

test('a second approval moves nothing', () => {
  decideRequest(countLoaves(8));
  expect(getOutcome()).toEqual({ units: 8, lostUnits: 2 });
});

test('an approved count cannot be declined', () => {
  expect(() => decideRequest(countLoaves(8), 'declined')).toThrow('already_decided');
});

test('an earlier sale that arrives after approval is not deducted twice', () => {
  const at = bakery.advanceClock();
  countLoaves(0);
  sellLoaves(9, { at, isLate: true });
  expect(getOutcome()).toEqual({ units: 0, lostUnits: 1 });
});

test('an earlier sale that arrives before approval corrects the difference', () => {
  const at = bakery.advanceClock();
  const requestId = countLoaves(6, { role: 'storekeeper' });
  sellLoaves(4, { at, isLate: true });
  decideRequest(requestId);
  expect(getOutcome()).toEqual({ units: 6, lostUnits: 0 });
});

test('a line counted before a sale ignores that sale', () => {
  sellLoaves(4);
  countLoaves(9, {}, 1.5 * MINUTE_MS);
  expect(getOutcome()).toEqual({ units: 5, lostUnits: 1 });
});

test.each([
  [0, 1],
  [1, 0],
])('two pending counts approved in the order %i, %i book one difference', (...indexes) => {
  const requestIds = [8, 8].map((units) => countLoaves(units, { role: 'storekeeper' }));
  for (const index of indexes) decideRequest(requestIds[index]!);
  expect(getOutcome()).toEqual({ units: 8, lostUnits: 2 });
});

test('a count from months before the last movement is refused', () => {
  expect(() => countLoaves(8, { at: '2025-01-01T00:00:00.000Z' })).toThrow('count_too_old');
});

describe('with a late waste of 12 from a stock of 10', () => {
  function wasteLoaves(at = bakery.advanceClock()) {
    const waste = { outletId: bakery.outletId, itemId, qty: fromUnits(12), reason: 'Mould' };
    bakery.submitRecord('stock.waste', waste, { at, isLate: true });
  }

  test('its shortfall corrects a later pending count', () => {
    const at = bakery.advanceClock();
    const requestId = countLoaves(0, { role: 'storekeeper' });
    wasteLoaves(at);
    decideRequest(requestId);
    expect(getOutcome()).toEqual({ units: 0, lostUnits: 0 });
  });

  test('a settlement from before a count leaves the counted stock', () => {
    wasteLoaves();
    const at = bakery.advanceClock();
    countLoaves(3);
    const line = {
      itemId,
      qty: fromUnits(5),
      costPerPurchaseUnit: fromNaira(600),
      settlesShortfall: true,
    };
    bakery.submitRecord('stock.receive', { outletId: bakery.outletId, lines: [line] }, { at });
    expect(getOutcome()).toEqual({ units: 3, lostUnits: 0 });
  });
});

describe('undoing a receipt from before a count', () => {
  function undoReceipt(options?: RecordOptions) {
    const receipt = bakery.listRows('movement').find(({ type }) => type === 'receive')!;
    bakery.submitRecord('stock.undo', { movementIds: [receipt.id] }, options);
  }

  test('is refused, because the count has corrected the stock', () => {
    countLoaves(12);
    expect(undoReceipt).toThrow('already_counted');
  });

  test('corrects the count if the undo was also made before it', () => {
    const at = bakery.advanceClock();
    countLoaves(0);
    undoReceipt({ at, isLate: true });
    expect(getOutcome().units).toBe(0);
  });
});
