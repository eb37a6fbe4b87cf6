import {
  fromBags,
  fromNaira,
  TestBakery,
  type RecordOptions,
} from '@loafbook/test/support/testBakery';

import { sumMoney } from '../money';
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
function correctPrice(movementId: string, options?: RecordOptions) {
  const data = { movementId, costPerPurchaseUnit: fromNaira(61_000) };
  return getMovementId(bakery.submitRecord('stock.correct', data, options), movementId);
}

function correctQuantity(movementId: string, bagCount: number, options?: RecordOptions) {
  const data = { movementId, qty: fromBags(bagCount), costPerPurchaseUnit: fromNaira(60_000) };
  bakery.submitRecord('stock.correct', data, options);
}

function countBags(bagCount: number, options?: RecordOptions) {
  const lines = [{ itemId, countedQty: fromBags(bagCount) }];
  bakery.submitRecord('stock.count', { outletId, lines }, options);
}

function wasteBags(bagCount: number, options?: RecordOptions) {
  const data = { outletId, itemId, qty: fromBags(bagCount), reason: 'Wet' };
  bakery.submitRecord('stock.waste', data, options);
}

describe('a correction on the day after a count', () => {
  beforeEach(() => {
    countBags(2);
    correctPrice(receiptId, { at: '2026-03-03T09:00:00.000Z' });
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
      { code: 'receipt_corrected', previousValue: fromNaira(1_200_000), value: fromNaira(122_000) },
    ]);
  });
});

test("a later receipt still decides the item's cost", () => {
  bakery.receiveStock(itemId, fromBags(1), fromNaira(65_000));
  correctPrice(receiptId);
  expect(bakery.getRow('item', itemId).costPerPurchaseUnit).toBe(fromNaira(65_000));
});

test('correcting a receipt that is used up posts no negative balance', () => {
  wasteBags(2);
  correctPrice(receiptId);
  expect(bakery.listRows('movement').filter(({ balanceAfter }) => balanceAfter < 0)).toEqual([]);
});

test('a movement is corrected only once', () => {
  correctPrice(receiptId);
  expect(() => correctPrice(receiptId, { isLate: true })).toThrow('already_reversed');
});

test('waste has no price to correct', () => {
  wasteBags(1);
  const [waste] = bakery.books.findRows('movement', 'type', 'waste');
  expect(() => correctPrice(waste!.id)).toThrow('not_a_receipt');
});

test('undoing the replacement restores the shortfall that the original settled', () => {
  wasteBags(3, { isLate: true });
  const lines = [{ itemId, qty: fromBags(5), costPerPurchaseUnit: 100, settlesShortfall: true }];
  const recordId = bakery.submitRecord('stock.receive', { outletId, lines });
  bakery.submitRecord('stock.undo', {
    movementIds: [correctPrice(getMovementId(recordId, '0'))],
  });
  expect(getUnsettledShortfall(bakery.books, itemId, outletId)).toBe(fromBags(1));
  expect(bakery.listFlagReasons().filter(({ code }) => code === 'shortfall')).toHaveLength(1);
});

describe('a receipt of 20 bags at ₦6,000 that were 2 bags at ₦60,000', () => {
  beforeEach(() => {
    bakery = new TestBakery();
    outletId = bakery.outletId;
    itemId = bakery.addMaterial();
    const lines = [{ itemId, qty: fromBags(20), costPerPurchaseUnit: fromNaira(6000) }];
    const recordId = bakery.submitRecord(
      'stock.receive',
      { outletId, lines },
      { role: 'storekeeper' }
    );
    receiptId = getMovementId(recordId, '0');
  });

  test('is corrected by its storekeeper, which lowers the stock', () => {
    correctQuantity(receiptId, 2, { role: 'storekeeper' });
    expect(bakery.getStock(itemId)).toBe(fromBags(2));
  });

  test('cannot be corrected to less than has left the store since', () => {
    wasteBags(3);
    expect(() => correctQuantity(receiptId, 2)).toThrow('insufficient_stock');
  });

  test('needs a Manager once the item was counted', () => {
    countBags(2);
    expect(() => correctQuantity(receiptId, 2, { role: 'storekeeper' })).toThrow('already_counted');
  });

  test('leaves the counted stock unchanged when it is corrected', () => {
    countBags(2);
    correctQuantity(receiptId, 2);
    expect(bakery.getStock(itemId)).toBe(fromBags(2));
  });

  test('counts as the real purchase when it is corrected', () => {
    countBags(2);
    correctQuantity(receiptId, 2);
    expect(bakery.listRows('dailyTotal')).toMatchObject([{ purchases: fromNaira(120_000) }]);
  });

  test('leaves no count loss, even if its price was corrected first', () => {
    countBags(2);
    correctQuantity(correctPrice(receiptId), 2);
    expect(sumMoney(bakery.listRows('loss'), ({ amount }) => amount)).toBe(0);
  });

  test('leaves no difference on a count that awaits approval', () => {
    countBags(2, { role: 'storekeeper' });
    correctQuantity(receiptId, 2);
    expect(bakery.listRows('adjustmentRequest')).toMatchObject([{ status: 'pending', qty: 0 }]);
  });
});

test('a correction to a larger quantity raises the stock', () => {
  correctQuantity(receiptId, 5);
  expect(bakery.getStock(itemId)).toBe(fromBags(5));
});

test('a correction to less than a receipt settled reopens the rest of the shortfall', () => {
  wasteBags(5, { isLate: true });
  const lines = [{ itemId, qty: fromBags(3), costPerPurchaseUnit: 100, settlesShortfall: true }];
  const recordId = bakery.submitRecord('stock.receive', { outletId, lines });
  correctQuantity(getMovementId(recordId, '0'), 1);
  expect(bakery.listRows('stockLevel')).toMatchObject([{ qty: 0, shortfallQty: fromBags(2) }]);
});
