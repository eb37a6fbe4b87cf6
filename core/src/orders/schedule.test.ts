import { MONDAY, OrderBakery } from '@loafbook/test/support/orderBakery';
import type { RecordOptions } from '@loafbook/test/support/testBakery';

import { addDays, type Day } from '../calendar';
import { findNextDueDay, listScheduledDays } from './schedule';

const THURSDAY = addDays(MONDAY, 3);
const NEXT_MONDAY = addDays(MONDAY, 7);

let bakery: OrderBakery;
let orderId: string;
beforeEach(() => {
  bakery = new OrderBakery();
  orderId = bakery.placeOrder({ weekdays: [1, 4] });
});

const getOrder = (id = orderId) => bakery.getRow('customerOrder', id);
const skipDay = (day: Day, options?: RecordOptions) =>
  bakery.submitRecord('order.skip', { orderId, day, isSkipped: true }, options);

test('a standing order lists its days up to a week from today', () => {
  expect(listScheduledDays(getOrder(), MONDAY)).toEqual([MONDAY, THURSDAY, NEXT_MONDAY]);
});

test('a standing order is not due before its start', () => {
  const id = bakery.placeOrder({ weekdays: [1, 4], dueDay: NEXT_MONDAY });
  expect(findNextDueDay(getOrder(id), MONDAY)).toBe(NEXT_MONDAY);
});

test('the next due day follows every skipped day', () => {
  skipDay(MONDAY);
  skipDay(THURSDAY);
  expect(findNextDueDay(getOrder(), MONDAY)).toBe(NEXT_MONDAY);
});

test('a skip can be undone', () => {
  skipDay(MONDAY);
  bakery.submitRecord('order.skip', { orderId, day: MONDAY, isSkipped: false });
  expect(findNextDueDay(getOrder(), MONDAY)).toBe(MONDAY);
});

test('a skip from months ago is dropped from the row', () => {
  skipDay(MONDAY);
  skipDay('2026-06-01', { at: '2026-06-01T05:00:00.000Z' });
  expect(getOrder().skippedDays).toEqual(['2026-06-01']);
});

test('a single order stays due after its day', () => {
  expect(findNextDueDay(getOrder(bakery.placeOrder()), THURSDAY)).toBe(MONDAY);
});

test('a single order cannot be paused', () => {
  expect(
    bakery.getRefusal('order.pause', { orderId: bakery.placeOrder(), isPaused: true })?.code
  ).toBe('not_a_standing_order');
});
