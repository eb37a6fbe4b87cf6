import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { listAgeingDebts } from './ageingDebts';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

test('only the part owed for over a week is at stake', () => {
  bakery.sellUnits(4, { method: 'credit', daysAgo: 8 });
  bakery.sellUnits(1, { method: 'credit' });
  expect(listAgeingDebts(bakery.books, TODAY)).toMatchObject([
    { amount: fromNaira(4000), balance: fromNaira(5000), oldestDay: '2026-06-12' },
  ]);
});

test('a debt of exactly a week is left out', () => {
  bakery.sellUnits(4, { method: 'credit', daysAgo: 7 });
  expect(listAgeingDebts(bakery.books, TODAY)).toEqual([]);
});
