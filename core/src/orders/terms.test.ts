import { OrderBakery } from '@loafbook/test/support/orderBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { LIMITS } from '../limits';

const CASHIER = { role: 'cashier' } as const;

const bakery = new OrderBakery();
const lines = bakery.buildLines(10, 900);
const orderId = bakery.placeOrder({ lines }, { override: 'Regular' });

test('an agreed price under the list price counts as a discount', () => {
  expect(bakery.getRefusal('order.place', bakery.buildOrder({ lines }), CASHIER)).toEqual({
    code: 'discount_over_limit',
    discount: fromNaira(1000),
    maxPercent: 0,
  });
});

test('a wholesale order is compared with the wholesale price', () => {
  const order = bakery.buildOrder({ lines, mode: 'wholesale' });
  expect(bakery.getRefusal('order.place', order, CASHIER)).toBeNull();
});

describe.each([
  [10, undefined],
  [11, 'discount_over_limit'],
])('with %d units at a price approved for 10', (units, expectedCode) => {
  test(`the refusal of a collection is ${expectedCode}`, () => {
    const sale = bakery.buildCollection(orderId, { units, price: 900 });
    expect(bakery.getRefusal('sale.make', sale, CASHIER)?.code).toBe(expectedCode);
  });

  test(`the refusal of an edit is ${expectedCode}`, () => {
    const edit = { ...bakery.buildOrder({ lines: bakery.buildLines(units, 900) }), orderId };
    expect(bakery.getRefusal('order.update', edit, CASHIER)?.code).toBe(expectedCode);
  });
});

test('removing a product that is only on an order archives it', () => {
  const itemId = bakery.addProduct({ name: 'Cake' });
  bakery.placeOrder({ lines: [{ itemId, units: 1, unitPrice: fromNaira(15_000) }] });
  bakery.submitRecord('item.remove', { itemId });
  expect(bakery.getRow('item', itemId).archived).toBe(true);
});

test('repeating an approved discount on more days needs a new approval', () => {
  const edit = { ...bakery.buildOrder({ lines, weekdays: [1] }), orderId };
  expect(bakery.getRefusal('order.update', edit, CASHIER)?.code).toBe('discount_over_limit');
});

test('a product without a list price can be ordered at any price', () => {
  const itemId = bakery.addProduct({ name: 'Wedding cake', retailPrice: null });
  const order = bakery.buildOrder({ lines: [{ itemId, units: 1, unitPrice: fromNaira(90_000) }] });
  expect(bakery.getRefusal('order.place', order, CASHIER)).toBeNull();
});

test('an order above the money limit is refused', () => {
  const order = bakery.buildOrder({ lines: bakery.buildLines(LIMITS.units, 2000) });
  expect(bakery.getRefusal('order.place', order)?.code).toBe('amount_too_large');
});

test.each([
  [false, 'item_archived'],
  [true, undefined],
])(
  'when isLate is %s, the refusal of an order for an archived product is %s',
  (isLate, expectedCode) => {
    const shop = new OrderBakery();
    shop.submitRecord('item.remove', { itemId: shop.loafId });
    expect(shop.getRefusal('order.place', shop.buildOrder(), { isLate })?.code).toBe(expectedCode);
  }
);

test('a cancelled order cannot be edited, even by a late record', () => {
  const cancelledId = bakery.placeOrder();
  bakery.submitRecord('order.cancel', bakery.buildCancellation(cancelledId));
  const edit = { ...bakery.buildOrder(), orderId: cancelledId };
  expect(bakery.getRefusal('order.update', edit, { isLate: true })?.code).toBe('order_not_due');
});

describe("another outlet's order", () => {
  const otherOrderId = bakery.placeOrder({ outletId: bakery.addOutlet('shop') });

  test('cannot be edited by a cashier', () => {
    const edit = { ...bakery.buildOrder(), orderId: otherOrderId };
    expect(bakery.getRefusal('order.update', edit, CASHIER)?.code).toBe('wrong_outlet');
  });

  test("does not reach a cashier's device", () => {
    expect(
      bakery.buildVisibleBooks('cashier').getRow('customerOrder', otherOrderId)
    ).toBeUndefined();
  });
});
