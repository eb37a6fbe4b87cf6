import { buildCashPayment, MONDAY, OrderBakery } from '@loafbook/test/support/orderBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { addDays } from '../calendar';
import { buildOrderLists } from './orderLists';
import type { CustomerOrder } from './tables';

const TUESDAY = addDays(MONDAY, 1);

let bakery: OrderBakery;
beforeEach(() => {
  bakery = new OrderBakery();
});

const buildLists = (today = MONDAY) => buildOrderLists(bakery.books, today);
const listIds = (orders: CustomerOrder[]) => orders.map(({ id }) => id);

test('pending orders are listed by day, then by time, with untimed ones last in their day', () => {
  const tomorrowId = bakery.placeOrder({ dueDay: TUESDAY, dueTime: '06:00' });
  const untimedId = bakery.placeOrder();
  const noonId = bakery.placeOrder({ dueTime: '12:00' });
  expect(listIds(buildLists().pending)).toEqual([noonId, untimedId, tomorrowId]);
});

test('the due count includes overdue orders but not future ones', () => {
  for (const dayCount of [0, 1, 2]) bakery.placeOrder({ dueDay: addDays(MONDAY, dayCount) });
  expect(buildLists(TUESDAY).dueCount).toBe(2);
});

test('a standing order is pending on its weekdays only', () => {
  const id = bakery.placeOrder({ weekdays: [1] });
  expect(buildLists(MONDAY)).toMatchObject({ pending: [{ id }], standing: [{ id }] });
  expect(buildLists(TUESDAY)).toMatchObject({ pending: [], standing: [{ id }] });
});

test('the order that was settled last is listed first', () => {
  const [firstId, secondId] = [bakery.placeOrder(), bakery.placeOrder()];
  bakery.submitRecord('order.cancel', bakery.buildCancellation(secondId));
  bakery.submitRecord('sale.make', bakery.buildCollection(firstId));
  expect(listIds(buildLists().settled)).toEqual([firstId, secondId]);
});

test('a collected order stays pending, but not due, while it holds a deposit', () => {
  const id = bakery.placeOrder({ deposit: buildCashPayment(4000) });
  bakery.submitRecord('sale.make', bakery.buildCollection(id, { units: 3, deposit: 3000 }));
  expect(buildLists()).toMatchObject({
    pending: [{ id }],
    dueCount: 0,
    depositsHeld: fromNaira(1000),
  });
});
