// Converts the units needed of each product to batches of each recipe.
import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { listArchivedItemNames, listRecipesByRecentUse } from '../production/runPlan';
import { calculateBatchLimit } from '../recipes/batchLimit';
import { getRecipeContent } from '../recipes/content';
import { scaleRecipe } from '../recipes/scaling';
import type { Recipe, RecipeContent } from '../recipes/tables';
import { normalizeName } from '../search';

/** `lines` and `outputs` are scaled by `batches`. */
export interface PlannedRun extends RecipeContent {
  recipe: Recipe;
  batches: number;
}

interface RecipeAssignment {
  recipe: Recipe;
  content: RecipeContent;
  /** The products whose need decides the recipe's batch count. */
  productIds: Set<string>;
}

/** Assigns each product to the most recently used recipe that can start. That recipe comes last. */
export function assignRecipes(books: Books): RecipeAssignment[] {
  const assignedIds = new Set<string>();
  return listRecipesByRecentUse(books)
    .filter((recipe) => listArchivedItemNames(books, recipe.id).length === 0)
    .map((recipe) => {
      const content = getRecipeContent(books, recipe.id);
      const outputIds = content.outputs.map(({ itemId }) => itemId);
      const productIds = new Set(outputIds.filter((itemId) => !assignedIds.has(itemId)));
      for (const itemId of productIds) assignedIds.add(itemId);
      return { recipe, content, productIds };
    })
    .reverse();
}

/** Rounds up to a tenth of a batch. What one recipe makes on the side lowers the later ones. */
export function planBatches(
  books: Books,
  assignments: readonly RecipeAssignment[],
  neededUnits: ReadonlyMap<string, number>
): PlannedRun[] {
  const remainingUnits = new Map(neededUnits);
  const runs: PlannedRun[] = [];
  for (const { recipe, content, productIds } of assignments) {
    const getUnits = (itemId: string): number =>
      productIds.has(itemId) ? (remainingUnits.get(itemId) ?? 0) : 0;
    if (content.outputs.every(({ itemId }) => getUnits(itemId) <= 0)) continue;

    // A run is refused unless it makes at least one unit of every output.
    const tenths = content.outputs.map(({ itemId, expectedUnits }) =>
      Math.ceil((Math.max(getUnits(itemId), 1) * 10) / expectedUnits)
    );
    const batches = Math.min(Math.max(...tenths) / 10, calculateBatchLimit(books, recipe.id));
    const scaled = scaleRecipe(content, batches);
    for (const { itemId, expectedUnits } of scaled.outputs) {
      remainingUnits.set(itemId, (remainingUnits.get(itemId) ?? 0) - expectedUnits);
    }
    runs.push({ recipe, batches, ...scaled });
  }
  return sortBy(runs, ({ recipe }) => normalizeName(recipe.name));
}
