import { ShopBakery } from '@loafbook/test/support/shopBakery';
import {
  fromBags,
  fromNaira,
  fromUnits,
  type RecordOptions,
} from '@loafbook/test/support/testBakery';

import type { RecordData } from '../records/registry';
import { getOutletStock } from '../stock/levels';
import { buildStockReport } from '../stock/valuation';

let bakery: ShopBakery;
let shopId: string;
let dispatchId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  shopId = bakery.addOutlet('shop');
  const lines = [{ itemId: bakery.loafId, qty: fromUnits(30) }];
  dispatchId = bakery.submitRecord('dispatch.send', {
    fromOutletId: bakery.outletId,
    toOutletId: shopId,
    lines,
  });
});

function acceptUnits(units: number, options?: RecordOptions) {
  bakery.submitRecord(
    'dispatch.accept',
    { dispatchId, counts: [{ itemId: bakery.loafId, qty: fromUnits(units) }] },
    options
  );
}

test('stock on the way stays in the valuation', () => {
  expect(buildStockReport(bakery.books).totals.finished).toBe(fromNaira(60_000));
});

test('the receiving outlet gets what was counted', () => {
  acceptUnits(28);
  expect(getOutletStock(bakery.books, bakery.loafId, shopId)).toBe(fromUnits(28));
});

test('a difference is a loss that goes to Review', () => {
  acceptUnits(28);
  expect(bakery.getProfit().losses.count).toBe(fromNaira(1200));
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'dispatch_difference' }]);
});

test('a late second accept moves no stock', () => {
  acceptUnits(30);
  acceptUnits(28, { isLate: true });
  expect(bakery.getStock(bakery.loafId)).toBe(fromUnits(100));
});

test("a cashier cannot accept another outlet's dispatch", () => {
  expect(() => acceptUnits(30, { role: 'cashier' })).toThrow('wrong_outlet');
});

test('a cancel returns the stock to its source', () => {
  bakery.submitRecord('dispatch.cancel', { dispatchId });
  expect(getOutletStock(bakery.books, bakery.loafId, bakery.outletId)).toBe(fromUnits(100));
});

test('an accepted dispatch cannot be cancelled', () => {
  acceptUnits(30);
  expect(bakery.getRefusal('dispatch.cancel', { dispatchId })?.code).toBe('dispatch_decided');
});

test("cancelling a trip's only load cancels the trip", () => {
  const tripId = bakery.submitRecord('trip.dispatch', {
    fromOutletId: bakery.outletId,
    vanId: bakery.addOutlet('van'),
    driverId: bakery.getMember('driver').id,
    lines: [{ itemId: bakery.loafId, units: 5 }],
  });
  bakery.submitRecord('dispatch.cancel', { dispatchId: tripId });
  expect(bakery.getRow('trip', tripId).status).toBe('cancelled');
});

test('a count of an item that was not sent is refused', () => {
  const counts = [{ itemId: bakery.addProduct({ name: 'Bun' }), qty: fromUnits(5) }];
  expect(bakery.getRefusal('dispatch.accept', { dispatchId, counts })?.code).toBe('not_found');
});

test('a second accept that is not late is refused', () => {
  acceptUnits(30);
  expect(() => acceptUnits(30)).toThrow('dispatch_decided');
});

test('a late second accept with the same count is not flagged', () => {
  acceptUnits(30);
  acceptUnits(30, { isLate: true });
  expect(bakery.listFlagReasons()).toEqual([]);
});

test("a storekeeper cannot cancel another member's dispatch", () => {
  expect(bakery.getRefusal('dispatch.cancel', { dispatchId }, { role: 'storekeeper' })?.code).toBe(
    'forbidden'
  );
});

describe('a dispatch of flour', () => {
  let flourDispatch: RecordData<'dispatch.send'>;
  beforeEach(() => {
    const itemId = bakery.addMaterial();
    bakery.receiveStock(itemId, fromBags(1), fromNaira(60_000));
    flourDispatch = {
      fromOutletId: bakery.outletId,
      toOutletId: shopId,
      lines: [{ itemId, qty: fromBags(1) }],
    };
  });

  test('cannot go to its own source', () => {
    expect(
      bakery.getRefusal('dispatch.send', { ...flourDispatch, toOutletId: bakery.outletId })?.code
    ).toBe('invalid_destination');
  });

  test('cannot be sent by a cashier', () => {
    expect(bakery.getRefusal('dispatch.send', flourDispatch, { role: 'cashier' })?.code).toBe(
      'forbidden'
    );
  });

  test("can be accepted on a cashier's device, which holds no materials", () => {
    bakery.submitRecord('member.update', {
      memberId: bakery.getMember('cashier').id,
      outletId: shopId,
    });
    const id = bakery.submitRecord('dispatch.send', flourDispatch);
    expect(bakery.applyOnDevice('cashier', 'dispatch.accept', { dispatchId: id })).toMatchObject({
      changes: [{ kind: 'dispatch', row: { status: 'accepted' } }],
    });
  });
});
