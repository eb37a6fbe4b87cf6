import {
  fromBags,
  fromNaira,
  TestBakery,
  type RecordOptions,
} from '@loafbook/test/support/testBakery';

import { getUnsettledShortfall } from './deposits';
import { getMovementId } from './movements';

let bakery: TestBakery;
let itemId: string;
let outletId: string;
let receiptId: string;
beforeEach(() => {
  bakery = new TestBakery();
  outletId = bakery.outletId;
  itemId = bakery.addMaterial();
  receiptId = getMovementId(bakery.receiveStock(itemId, fromBags(2), fromNaira(600_000)), '0');
});

/** Sets the price to ₦61,000 a bag, and returns the id of the replacement movement. */
function repriceMovement(movementId: string, options?: RecordOptions) {
  const data = { movementId, costPerPurchaseUnit: fromNaira(61_000) };
  return getMovementId(bakery.submitRecord('stock.reprice', data, options), movementId);
}

function wasteBags(bagCount: number, options?: RecordOptions) {
  const data = { outletId, itemId, qty: fromBags(bagCount), reason: 'Wet' };
  bakery.submitRecord('stock.waste', data, options);
}

describe('a correction on the day after a count', () => {
  beforeEach(() => {
    bakery.submitRecord('stock.count', { outletId, lines: [{ itemId, countedQty: fromBags(2) }] });
    repriceMovement(receiptId, { at: '2026-03-03T09:00:00.000Z' });
  });

  test("changes the purchases of the receipt's day", () => {
    expect(bakery.listRows('dailyTotal')).toMatchObject([
      { day: '2026-03-02', purchases: fromNaira(122_000) },
    ]);
  });

  test('leaves the stock as counted', () => {
    expect(bakery.getStock(itemId)).toBe(fromBags(2));
  });

  test("changes the item's cost", () => {
    expect(bakery.getRow('item', itemId).costPerPurchaseUnit).toBe(fromNaira(61_000));
  });

  test('is listed in Review with both values', () => {
    expect(bakery.listFlagReasons()).toMatchObject([
      { code: 'receipt_repriced', previousValue: fromNaira(1_200_000), value: fromNaira(122_000) },
    ]);
  });
});

test("a later receipt still decides the item's cost", () => {
  bakery.receiveStock(itemId, fromBags(1), fromNaira(65_000));
  repriceMovement(receiptId);
  expect(bakery.getRow('item', itemId).costPerPurchaseUnit).toBe(fromNaira(65_000));
});

test('correcting a receipt that is used up posts no negative balance', () => {
  wasteBags(2);
  repriceMovement(receiptId);
  expect(bakery.listRows('movement').filter(({ balanceAfter }) => balanceAfter < 0)).toEqual([]);
});

test('a movement is corrected only once', () => {
  repriceMovement(receiptId);
  expect(() => repriceMovement(receiptId, { isLate: true })).toThrow('already_reversed');
});

test('waste has no price to correct', () => {
  wasteBags(1);
  const [waste] = bakery.books.findRows('movement', 'type', 'waste');
  expect(() => repriceMovement(waste!.id)).toThrow('not_a_receipt');
});

test('undoing the replacement restores the shortfall that the original settled', () => {
  wasteBags(3, { isLate: true });
  const lines = [{ itemId, qty: fromBags(5), costPerPurchaseUnit: 100, settlesShortfall: true }];
  const recordId = bakery.submitRecord('stock.receive', { outletId, lines });
  bakery.submitRecord('stock.undo', {
    movementIds: [repriceMovement(getMovementId(recordId, '0'))],
  });
  expect(getUnsettledShortfall(bakery.books, itemId, outletId)).toBe(fromBags(1));
  expect(bakery.listFlagReasons().filter(({ code }) => code === 'shortfall')).toHaveLength(1);
});
