// Until its first packed run, a product costs what its recipe costs.
import { requireRow, type Books } from '../books/books';
import type { DraftBooks } from '../books/draftBooks';
import { getLaterInstant } from '../calendar';
import { sortBy } from '../collections';
import type { RuleContext } from '../records/recordDefinition';
import { addCostVersion } from '../stock/costs';
import { isProduct, type Item } from '../stock/tables';
import { isSameUnitCost, type UnitCost } from '../unitCost';
import { getRecipeContent, listRecipesWithItem } from './content';
import { calculateRecipeCost, getProductUnitCost } from './costing';

/** Costs one of a recipe's products at current prices. Null if an ingredient has no price. */
export function calculateOutputCost(
  books: Books,
  recipeId: string,
  productId: string
): UnitCost | null {
  const cost = calculateRecipeCost(books, getRecipeContent(books, recipeId));
  return getProductUnitCost(cost, productId);
}

/** Uses the most recently saved active recipe. Null if there is none or its cost is unknown. */
function calculateProductCost(books: Books, productId: string): UnitCost | null {
  const recipe = sortBy(
    listRecipesWithItem(books, productId).filter(({ active }) => active),
    ({ effectiveAt }) => effectiveAt,
    ({ id }) => id
  ).at(-1);
  return recipe ? calculateOutputCost(books, recipe.id, productId) : null;
}

function hasCostOrPriceChanged(before: Item | undefined, after: Item): boolean {
  if (!before) return false;
  return (
    before.retailPrice !== after.retailPrice || !isSameUnitCost(before.unitCost, after.unitCost)
  );
}

/** Lists the products whose cost or margin the draft's writes may have changed. */
export function listAffectedProductIds(books: DraftBooks): Set<string> {
  const repricedItems = books
    .listWrittenRows('item')
    .filter((item) => hasCostOrPriceChanged(books.base.getRow('item', item.id), item));
  const repricedRecipes = repricedItems.flatMap((item) => listRecipesWithItem(books, item.id));
  // The base's outputs include any product that this record removed from a recipe.
  const outputs = [...books.listWrittenRows('recipe'), ...repricedRecipes].flatMap(({ id }) => [
    ...books.base.findRows('recipeOutput', 'recipeId', id),
    ...books.findRows('recipeOutput', 'recipeId', id),
  ]);
  return new Set([
    ...outputs.map((output) => output.productItemId),
    ...repricedItems.filter(isProduct).map((product) => product.id),
  ]);
}

export function updateProductCosts(context: RuleContext): void {
  const { books, at } = context;
  for (const productId of listAffectedProductIds(books)) {
    const product = requireRow(books, 'item', productId);
    if (product.costSource === 'run') continue;

    const unitCost = calculateProductCost(books, productId);
    const previousRecipeCost = product.costSource === 'recipe' ? product.unitCost : null;
    if (isSameUnitCost(unitCost, previousRecipeCost)) continue;

    // The figure comes from current prices, so even a late record supersedes the previous one.
    const effectiveAt = getLaterInstant(product.costEffectiveAt ?? at, at);
    addCostVersion(context, productId, { unitCost, source: 'recipe', effectiveAt });
  }
}
