import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags } from '@loafbook/test/support/testBakery';

import { LIMITS } from '../limits';
import { calculateBatchLimit } from './batchLimit';

test('an ordinary recipe has the general batch limit', () => {
  const { books, recipeId } = new DoughBakery();
  expect(calculateBatchLimit(books, recipeId)).toBe(LIMITS.batches);
});

test('a ₦3 billion batch is limited to the 3 batches that fit in ₦10 billion', () => {
  const bakery = new DoughBakery();
  bakery.editRecipe({ lines: [{ itemId: bakery.flourId, qty: fromBags(50_000) }] });
  expect(calculateBatchLimit(bakery.books, bakery.recipeId)).toBe(3);
});
