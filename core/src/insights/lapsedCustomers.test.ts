import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { DEFAULT_TIME_ZONE } from '../calendar';
import { listLapsedCustomers } from './lapsedCustomers';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

function listAfterPurchases(purchaseDaysAgo: number[]) {
  purchaseDaysAgo.forEach((daysAgo) => bakery.sellUnits(10, { daysAgo }));
  return listLapsedCustomers(bakery.books, TODAY, DEFAULT_TIME_ZONE);
}

test('a regular who missed three purchases is priced at their weekly spend', () => {
  expect(listAfterPurchases([12, 10, 8, 6])).toMatchObject([
    { absentDayCount: 6, amount: fromNaira(35_000) },
  ]);
});

test.each([
  ['a weekly buyer who missed two weeks', [35, 28, 21, 14]],
  ['a buyer of only three purchases', [14, 12, 10]],
  ['a buyer whose purchases were all on one day', [9, 9, 9, 9]],
  ['a daily buyer after a long weekend', [6, 5, 4, 3]],
  ['a buyer who stopped over 60 days ago', [64, 63, 62, 61]],
])('%s is left out', (_, purchaseDaysAgo) => {
  expect(listAfterPurchases(purchaseDaysAgo)).toEqual([]);
});
