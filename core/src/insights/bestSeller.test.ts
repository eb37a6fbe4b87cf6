import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { findBestSeller } from './bestSeller';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

test('units decide the best seller, not revenue', () => {
  bakery.sellUnits(100);
  bakery.sellUnits(300, { itemId: bakery.bunId });
  expect(findBestSeller(bakery.books, TODAY)).toMatchObject({
    itemId: bakery.bunId,
    units: 300,
    amount: fromNaira(60_000),
  });
});

test('a week without sales has no best seller', () => {
  expect(findBestSeller(bakery.books, TODAY)).toBeNull();
});
