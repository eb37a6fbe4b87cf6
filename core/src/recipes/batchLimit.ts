import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import { LIMITS } from '../limits';
import { getRecipeContent } from './content';
import { calculateRecipeCost } from './costing';

/** The largest batch count at which the recipe's total quantity and cost stay within `LIMITS`. */
export function calculateBatchLimit(books: Books, recipeId: string): number {
  const { lines, batchCost } = calculateRecipeCost(books, getRecipeContent(books, recipeId));
  const batchQty = sumBy(lines, (line) => line.qty);
  const limit = Math.min(LIMITS.batches, LIMITS.quantity / batchQty, LIMITS.money / batchCost);
  return Math.max(Math.floor(limit), 1);
}
