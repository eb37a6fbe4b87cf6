import type { Books } from '../books/books';
import type { Instant } from '../calendar';
import { getCostAt, listCostHistory } from '../stock/costs';
import { getRecipeContent, getRecipeContentAt } from './content';
import { calculateRecipeCost, type RecipeCost } from './costing';
import type { Recipe } from './tables';

const MAX_POINT_COUNT = 30;

interface DatedRecipeCost {
  at: Instant;
  cost: RecipeCost;
}

/**
 * Costs the recipe at its latest edits and ingredient prices, oldest first. Products share each
 * cost by their current retail prices.
 */
export function listRecipeCostHistory(books: Books, recipe: Recipe): DatedRecipeCost[] {
  const versions = books.findRows('recipeVersion', 'recipeId', recipe.id);
  const lines = [getRecipeContent(books, recipe.id), ...versions].flatMap(
    (content) => content.lines
  );
  const itemIds = new Set(lines.map((line) => line.itemId));
  const prices = [...itemIds].flatMap((itemId) => listCostHistory(books, itemId));
  const instants = new Set([...versions, ...prices].map((change) => change.effectiveAt));
  return [...instants]
    .filter((at) => [recipe, ...versions].some(({ effectiveAt }) => effectiveAt <= at))
    .sort()
    .slice(-MAX_POINT_COUNT)
    .map((at) => {
      const content = getRecipeContentAt(books, recipe, at);
      return {
        at,
        cost: calculateRecipeCost(books, content, (item) => getCostAt(books, item, at)),
      };
    });
}
