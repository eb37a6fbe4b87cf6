import { OrderBakery } from '../../../test/support/orderBakery';
import { fromNaira } from '../../../test/support/testBakery';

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
