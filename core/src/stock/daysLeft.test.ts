import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { estimateDaysLeft } from './daysLeft';

let bakery: DoughBakery;
beforeEach(() => {
  // Holds 21 bags from 2 March.
  bakery = new DoughBakery();
  bakery.receiveStock(bakery.flourId, fromBags(19), fromNaira(60_000));
});

function consumeBags(bagCount: number, day: string) {
  bakery.startRun(bagCount, { at: `${day}T09:00:00.000Z` });
}

function estimateFlourDays(today: string, outletId?: string) {
  return estimateDaysLeft(bakery.buildVisibleBooks('storekeeper'), bakery.flourId, today, outletId);
}

test('use is averaged over seven days', () => {
  consumeBags(7, '2026-03-19');
  expect(estimateFlourDays('2026-03-20')).toBe(14);
});

test('a new item is averaged over the days since it arrived', () => {
  consumeBags(7, '2026-03-03');
  expect(estimateFlourDays('2026-03-04')).toBe(4);
});

test('use on the unfinished day lowers the stock but not the rate', () => {
  consumeBags(7, '2026-03-19');
  consumeBags(4, '2026-03-20');
  expect(estimateFlourDays('2026-03-20')).toBe(10);
});

test('use before the window gives no estimate', () => {
  consumeBags(7, '2026-03-12');
  expect(estimateFlourDays('2026-03-20')).toBeNull();
});

test('an item with no stock has no estimate', () => {
  consumeBags(21, '2026-03-19');
  expect(estimateFlourDays('2026-03-20')).toBeNull();
});

test('an outlet ignores use at other outlets', () => {
  const outletId = bakery.addOutlet('shop');
  const line = { itemId: bakery.flourId, qty: fromBags(1), costPerPurchaseUnit: fromNaira(60_000) };
  bakery.submitRecord('stock.receive', { outletId, lines: [line] });
  consumeBags(7, '2026-03-19');
  expect(estimateFlourDays('2026-03-20', outletId)).toBeNull();
});

test('sales count as the use of a product', () => {
  bakery.receiveStock(bakery.loafId, fromUnits(40), fromNaira(600));
  bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 10));
  expect(estimateDaysLeft(bakery.books, bakery.loafId, '2026-03-03')).toBe(3);
});
