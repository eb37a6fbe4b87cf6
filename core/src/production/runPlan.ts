// What a run would use and make, before it is started.
import { requireRow, type Books } from '../books/books';
import { sortBy } from '../collections';
import { LIMITS } from '../limits';
import { toQuantity, type Quantity } from '../quantity';
import { getRecipeContent, listActiveRecipes } from '../recipes/content';
import { scaleRecipe } from '../recipes/scaling';
import type { ExpectedOutput, Recipe } from '../recipes/tables';
import { getOutletStock } from '../stock/levels';
import type { Item } from '../stock/tables';
import type { ProductionRun } from './tables';

export interface Requirement {
  item: Item;
  required: Quantity;
  available: Quantity;
  /** Zero when the outlet holds enough. */
  shortfall: Quantity;
}

interface RunPlan {
  requirements: Requirement[];
  outputs: ExpectedOutput[];
}

export function planRun(
  books: Books,
  recipeId: string,
  outletId: string,
  batches: number
): RunPlan {
  const { lines, outputs } = scaleRecipe(getRecipeContent(books, recipeId), batches);
  const requirements = lines.map(({ itemId, qty: required }) => {
    const available = getOutletStock(books, itemId, outletId);
    const shortfall = toQuantity(Math.max(required - available, 0));
    return { item: requireRow(books, 'item', itemId), required, available, shortfall };
  });
  return { requirements, outputs };
}

/** The most batches that the outlet's stock covers, rounded down to a tenth. */
export function getMaxBatches(books: Books, recipeId: string, outletId: string): number {
  const limits = planRun(books, recipeId, outletId, 1).requirements.map(
    ({ required, available }) => Math.floor((available * 10) / required) / 10
  );
  return Math.max(Math.min(LIMITS.batches, ...limits), 0);
}

/** Lists the archived ingredients and products, any of which prevents a run of the recipe. */
export function listArchivedItemNames(books: Books, recipeId: string): string[] {
  const { lines, outputs } = getRecipeContent(books, recipeId);
  const itemIds = new Set([...lines, ...outputs].map(({ itemId }) => itemId));
  return [...itemIds].flatMap((itemId) => {
    const item = books.getRow('item', itemId);
    return item?.archived ? [item.name] : [];
  });
}

export function findLatestRun(books: Books, recipeId: string): ProductionRun | undefined {
  const runs = books.findRows('productionRun', 'recipeId', recipeId);
  return sortBy(runs, (run) => run.startedAt).at(-1);
}

/** Lists the active recipes by most recent start, then by name. Those with archived items are last. */
export function listRecipesByRecentUse(books: Books): Recipe[] {
  return sortBy(
    listActiveRecipes(books),
    (recipe) => listArchivedItemNames(books, recipe.id).length,
    (recipe) => {
      const latestRun = findLatestRun(books, recipe.id);
      return latestRun ? -Date.parse(latestRun.startedAt) : 0;
    }
  );
}
