import { buildCashPayment, OrderBakery } from '@loafbook/test/support/orderBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { calculateExpectedCash } from '../cash/shifts';

const LATE = { isLate: true };

let bakery: OrderBakery;
let shiftId: string;
let orderId: string;
let collection: ReturnType<OrderBakery['buildCollection']>;
let refund: ReturnType<OrderBakery['buildCancellation']>;

beforeEach(() => {
  bakery = new OrderBakery();
  shiftId = bakery.submitRecord('shift.open', { outletId: bakery.outletId, float: 0 });
  orderId = bakery.placeOrder({ deposit: buildCashPayment(4000) });
  collection = bakery.buildCollection(orderId, { deposit: 4000 });
  refund = bakery.buildCancellation(orderId, { refund: 4000 });
});

test('a deposit is cash in, but neither revenue nor debt', () => {
  expect(bakery.getFigures()).toEqual({ revenue: 0, cashIn: 4000, debt: 0 });
});

test('a collection books the whole revenue and only the remaining cash', () => {
  bakery.submitRecord('sale.make', collection);
  expect(bakery.getFigures()).toEqual({ revenue: 10_000, cashIn: 10_000, debt: 0 });
});

test("a deposit counts once in the shift's expected cash", () => {
  bakery.submitRecord('sale.make', collection);
  expect(calculateExpectedCash(bakery.getRow('shift', shiftId))).toBe(fromNaira(10_000));
});

test("deposits above the order's total are refused", () => {
  const data = { outletId: bakery.outletId, orderId, deposit: buildCashPayment(6001) };
  expect(bakery.getRefusal('order.deposit', data)?.code).toBe('deposit_exceeds_total');
});

test('a sale cannot use more deposit than is held', () => {
  const sale = bakery.buildCollection(orderId, { deposit: 4001 });
  expect(bakery.getRefusal('sale.make', sale)?.code).toBe('deposit_mismatch');
});

test("a sale to someone else cannot use the order's deposit", () => {
  const sale = { ...collection, customerId: null };
  expect(bakery.getRefusal('sale.make', sale)?.code).toBe('invalid_record');
});

test('the deposit that a smaller collection leaves can be refunded', () => {
  bakery.submitRecord('sale.make', bakery.buildCollection(orderId, { deposit: 3000, units: 3 }));
  bakery.submitRecord('order.cancel', bakery.buildCancellation(orderId, { refund: 1000 }));
  expect(bakery.getRow('customerOrder', orderId)).toMatchObject({
    status: 'collected',
    depositHeld: 0,
  });
});

test.each([0, 1500, 4000])('keeping ₦%d on cancelling leaves that as revenue and cash', (kept) => {
  bakery.submitRecord(
    'order.cancel',
    bakery.buildCancellation(orderId, { refund: 4000 - kept, kept })
  );
  expect(bakery.getFigures()).toEqual({ revenue: kept, cashIn: kept, debt: 0 });
});

test('a cancellation must settle the whole deposit', () => {
  const data = bakery.buildCancellation(orderId, { refund: 3000 });
  expect(bakery.getRefusal('order.cancel', data)?.code).toBe('deposit_mismatch');
});

test("a cashier's refund is flagged", () => {
  bakery.submitRecord('order.cancel', refund, { role: 'cashier' });
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'deposit_refunded' }]);
});

test('a late collection after a refund leaves the deposit as debt', () => {
  bakery.submitRecord('order.cancel', refund);
  bakery.submitRecord('sale.make', collection, LATE);
  expect(bakery.getFigures()).toEqual({ revenue: 10_000, cashIn: 6000, debt: 4000 });
});

describe('after a collection', () => {
  beforeEach(() => {
    bakery.submitRecord('sale.make', collection);
  });

  test('a second collection is refused', () => {
    expect(bakery.getRefusal('sale.make', collection)?.code).toBe('order_not_due');
  });

  test('a late second collection is kept, with debt in place of the deposit', () => {
    bakery.submitRecord('sale.make', collection, LATE);
    expect(bakery.getFigures()).toEqual({ revenue: 20_000, cashIn: 16_000, debt: 4000 });
  });

  test('a late second collection is flagged', () => {
    bakery.submitRecord('sale.make', collection, LATE);
    expect(bakery.listFlagReasons()).toMatchObject([
      { code: 'order_conflict', status: 'collected' },
      { code: 'deposit_conflict', addedDebt: fromNaira(4000) },
    ]);
  });

  test('a late refund is kept, and the customer owes it back', () => {
    bakery.submitRecord('order.cancel', refund, LATE);
    expect(bakery.getFigures()).toEqual({ revenue: 10_000, cashIn: 6000, debt: 4000 });
  });

  test('a late cancellation cannot keep the used deposit', () => {
    bakery.submitRecord('order.cancel', bakery.buildCancellation(orderId, { kept: 4000 }), LATE);
    expect(bakery.getFigures()).toEqual({ revenue: 10_000, cashIn: 10_000, debt: 0 });
  });

  test('a late deposit is held until it is settled', () => {
    const data = { outletId: bakery.outletId, orderId, deposit: buildCashPayment(500) };
    bakery.submitRecord('order.deposit', data, LATE);
    expect(bakery.getRow('customerOrder', orderId)).toMatchObject({
      depositHeld: fromNaira(500),
      settledAt: null,
    });
  });
});

describe('a refund without a cancellation', () => {
  const buildRefund = (naira: number) => ({
    outletId: bakery.outletId,
    orderId,
    deposit: buildCashPayment(naira),
  });

  test('leaves the order open with the rest of its deposit', () => {
    bakery.submitRecord('order.refund', buildRefund(3000));
    expect(bakery.getRow('customerOrder', orderId)).toMatchObject({
      status: 'open',
      depositHeld: fromNaira(1000),
    });
  });

  test("lowers the shift's expected cash", () => {
    bakery.submitRecord('order.refund', buildRefund(3000));
    expect(calculateExpectedCash(bakery.getRow('shift', shiftId))).toBe(fromNaira(1000));
  });

  test('is refused above the deposit held', () => {
    expect(bakery.getRefusal('order.refund', buildRefund(4001))?.code).toBe('deposit_mismatch');
  });

  test('turns a late excess into debt', () => {
    bakery.submitRecord('order.refund', buildRefund(5000), LATE);
    expect(bakery.getFigures()).toEqual({ revenue: 0, cashIn: -1000, debt: 1000 });
  });
});
