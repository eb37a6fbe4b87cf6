// A cost rise alerts once when it leaves a product's margin low, and once more if it turns negative.
import { requireRow } from '../books/books';
import type { DraftBooks } from '../books/draftBooks';
import { sortBy } from '../collections';
import { formatMoney, toMoney, type Money } from '../money';
import { findHighestCost, getReplacementCost } from '../prices/replacementCost';
import { ONE_RECIPE_UNIT } from '../quantity';
import { getRecipeContent } from '../recipes/content';
import { calculateMargin, type MarginStatus } from '../recipes/margins';
import { listAffectedProductIds } from '../recipes/productCosts';
import type { RuleContext } from '../records/recordDefinition';
import { PRICE_FIELDS, type Item } from '../stock/tables';
import { calculateValue, isHigherUnitCost } from '../unitCost';
import { raiseAlert } from './raiseAlert';
import type { AlertDetails } from './tables';

type Details = AlertDetails['margin_drop'];

const SEVERITY: Record<MarginStatus, number> = { healthy: 0, low: 1, negative: 2 };

function findLowestPrice(
  product: Item
): { priceField: Details['priceField']; price: Money } | undefined {
  const prices = PRICE_FIELDS.flatMap((priceField) => {
    const price = product[priceField];
    return price ? [{ priceField, price }] : [];
  });
  return sortBy(prices, ({ price }) => price)[0];
}

/** Finds the item whose new price adds the most to the product's cost. */
function findCause(
  books: DraftBooks,
  productId: string,
  recipeId: string | null
): Details['cause'] {
  const lines = recipeId
    ? getRecipeContent(books, recipeId).lines
    : [{ itemId: productId, qty: ONE_RECIPE_UNIT }];
  const rises = lines.map(({ itemId, qty }) => {
    const before = requireRow(books.base, 'item', itemId);
    const after = requireRow(books, 'item', itemId);
    const costBefore = calculateValue(after.factor, before.unitCost);
    const costAfter = calculateValue(after.factor, after.unitCost);
    const amount = calculateValue(qty, after.unitCost) - calculateValue(qty, before.unitCost);
    return { cause: { itemId, costBefore, costAfter }, amount };
  });
  const largest = sortBy(rises, ({ amount }) => amount).findLast(({ amount }) => amount > 0);
  return largest?.cause ?? null;
}

function checkProductMargin(context: RuleContext, product: Item): void {
  const { books } = context;
  const bakery = requireRow(books, 'bakery', context.bakery.id);
  const { id } = product;
  const highestCost = findHighestCost(books, id);
  const lowestPrice = findLowestPrice(product);
  if (!highestCost || !lowestPrice || product.archived) return;

  const { recipeId, unitCost } = highestCost;
  const { priceField, price } = lowestPrice;
  const after = calculateMargin(price, unitCost, bakery);
  const alertedStatus = books.getRow('marginAlertState', id)?.status ?? 'healthy';
  if (after.status === alertedStatus) return;

  if (SEVERITY[after.status] > SEVERITY[alertedStatus]) {
    const previousCost = getReplacementCost(books.base, id, recipeId);
    if (!previousCost || !isHigherUnitCost(unitCost, previousCost)) return;
    const cause = findCause(books, id, recipeId);
    // A new selling price moves cost between a recipe's products, which is not a cost rise.
    if (!cause && books.listWrittenRows('recipe').length === 0) return;
    const before = calculateMargin(price, previousCost, bakery);
    raiseAlert(context, {
      kind: 'margin_drop',
      itemId: id,
      message: describeMarginDrop(context, product, { cause, before, after }),
      details: { recipeId, cause, priceField, before, after },
    });
  }
  books.putRow('marginAlertState', { id, status: after.status });
}

function describeMarginDrop(
  { books, bakery }: RuleContext,
  product: Item,
  { cause, before, after }: Pick<Details, 'cause' | 'before' | 'after'>
): string {
  const drop = `The margin on ${product.name} fell from ${before.percent}% to ${after.percent}%`;
  if (!cause) return drop;
  const rise = formatMoney(toMoney(cause.costAfter - cause.costBefore), bakery.currency);
  return `${drop} because ${requireRow(books, 'item', cause.itemId).name} rose by ${rise}`;
}

export function raiseMarginAlerts(context: RuleContext): void {
  const { books } = context;
  // A lower minimum margin can be a recovery, which re-arms the alert.
  const alertStates =
    books.listWrittenRows('bakery').length > 0 ? books.listRows('marginAlertState') : [];
  for (const productId of [...listAffectedProductIds(books), ...alertStates.map(({ id }) => id)]) {
    const product = books.getRow('item', productId);
    if (product) checkProductMargin(context, product);
  }
}
