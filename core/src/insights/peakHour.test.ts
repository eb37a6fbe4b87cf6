import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { findPeakHour } from './peakHour';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

test('the peak is the local hour with the most sales over the week', () => {
  bakery.sellUnits(2, { hour: 7, daysAgo: 7 });
  bakery.sellUnits(2, { hour: 7 });
  bakery.sellUnits(30, { hour: 17 });
  expect(findPeakHour(bakery.books, TODAY)).toMatchObject({
    hour: 7,
    amount: fromNaira(4000),
    saleCount: 2,
    totalSaleCount: 3,
  });
});

test.each([0, 8])('a sale %d days ago is outside the week', (daysAgo) => {
  bakery.sellUnits(1, { daysAgo });
  expect(findPeakHour(bakery.books, TODAY)).toBeNull();
});
