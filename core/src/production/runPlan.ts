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

export interface RunPlan {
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

function hasArchivedItem(books: Books, recipeId: string): boolean {
  const { lines, outputs } = getRecipeContent(books, recipeId);
  return [...lines, ...outputs].some(({ itemId }) => books.getRow('item', itemId)?.archived);
}

export function findLatestRun(books: Books, recipeId: string): ProductionRun | undefined {
  const runs = books.findRows('productionRun', 'recipeId', recipeId);
  return sortBy(runs, (run) => run.startedAt).at(-1);
}

/** Lists the recipes that can be run: the most recently started first, then by name. */
export function listRecipesByRecentUse(books: Books): Recipe[] {
  const recipes = listActiveRecipes(books).filter(({ id }) => !hasArchivedItem(books, id));
  return sortBy(recipes, (recipe) => {
    const latestRun = findLatestRun(books, recipe.id);
    return latestRun ? -Date.parse(latestRun.startedAt) : 0;
  });
}
