import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { findTopPaymentMethod } from './topPaymentMethod';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

test('the top method has the largest amount', () => {
  bakery.sellUnits(1);
  bakery.sellUnits(3, { method: 'transfer' });
  expect(findTopPaymentMethod(bakery.books, TODAY)).toMatchObject({
    method: 'transfer',
    amount: fromNaira(3000),
    totalRevenue: fromNaira(4000),
  });
});

test('a week without sales has no top method', () => {
  expect(findTopPaymentMethod(bakery.books, TODAY)).toBeNull();
});
