import { MONDAY, OrderBakery } from '@loafbook/test/support/orderBakery';

import { addDays } from '../calendar';

let bakery: OrderBakery;
let orderId: string;

beforeEach(() => {
  bakery = new OrderBakery();
  orderId = bakery.placeOrder({ weekdays: [1, 7] });
});

function getUnitsOnTwoMondays() {
  return [MONDAY, addDays(MONDAY, 7)].map((day) => bakery.getOrderedUnits(day));
}

test.each([
  [-1, 0],
  [0, 10],
  [1, 0],
  [6, 10],
])('%d days after its start, a Monday and Sunday order needs %d units', (offset, expected) => {
  expect(bakery.getOrderedUnits(addDays(MONDAY, offset))).toBe(expected);
});

test('a single order adds to its own day only', () => {
  bakery.placeOrder();
  expect(getUnitsOnTwoMondays()).toEqual([20, 10]);
});

test('an overdue order counts today only', () => {
  bakery.placeOrder();
  const today = addDays(MONDAY, 1);
  const units = [today, addDays(today, 1)].map((day) => bakery.getOrderedUnits(day, today));
  expect(units).toEqual([10, 0]);
});

test('a collected day needs nothing more', () => {
  bakery.submitRecord('sale.make', bakery.buildCollection(orderId));
  expect(getUnitsOnTwoMondays()).toEqual([0, 10]);
});

test('a day cannot be collected twice', () => {
  const collection = bakery.buildCollection(orderId);
  bakery.submitRecord('sale.make', collection);
  expect(bakery.getRefusal('sale.make', collection)).toEqual({
    code: 'order_not_due',
    status: 'collected',
  });
});

test('a skip affects one day', () => {
  bakery.submitRecord('order.skip', { orderId, day: MONDAY, isSkipped: true });
  expect(getUnitsOnTwoMondays()).toEqual([0, 10]);
});

test('a pause affects every day', () => {
  bakery.submitRecord('order.pause', { orderId, isPaused: true });
  expect(getUnitsOnTwoMondays()).toEqual([0, 0]);
});

test('a cancelled order needs nothing', () => {
  bakery.submitRecord('order.cancel', bakery.buildCancellation(orderId));
  expect(getUnitsOnTwoMondays()).toEqual([0, 0]);
});

test('orderedUnits excludes units bought on top of the order', () => {
  bakery.submitRecord('sale.make', bakery.buildCollection(orderId, { units: 12 }));
  expect(bakery.listRows('productTotal')).toMatchObject([{ units: 12, orderedUnits: 10 }]);
});

test('a return lowers orderedUnits once the other units are back', () => {
  const saleId = bakery.submitRecord('sale.make', bakery.buildCollection(orderId, { units: 12 }));
  bakery.returnLoaves(saleId, 3);
  expect(bakery.listRows('productTotal')).toMatchObject([{ units: 9, orderedUnits: 9 }]);
});
