import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { ONE_RECIPE_UNIT } from '../quantity';
import { listRecipesWithItem } from '../recipes/content';
import { calculateOutputCost } from '../recipes/productCosts';
import { calculateValue, type UnitCost } from '../unitCost';

/** What one more unit would cost today: by the recipe, or by its own price without one. */
export function getReplacementCost(
  books: Books,
  productId: string,
  recipeId: string | null
): UnitCost | null {
  if (recipeId) return calculateOutputCost(books, recipeId, productId);
  return books.getRow('item', productId)?.unitCost ?? null;
}

export function findHighestCost(
  books: Books,
  productId: string
): { recipeId: string | null; unitCost: UnitCost } | undefined {
  const recipes = listRecipesWithItem(books, productId).filter((recipe) => recipe.active);
  const recipeIds = recipes.length > 0 ? recipes.map((recipe) => recipe.id) : [null];
  const costs = recipeIds.flatMap((recipeId) => {
    const unitCost = getReplacementCost(books, productId, recipeId);
    return unitCost ? [{ recipeId, unitCost }] : [];
  });
  return sortBy(costs, ({ unitCost }) => calculateValue(ONE_RECIPE_UNIT, unitCost)).at(-1);
}
