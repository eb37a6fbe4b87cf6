// The valuation by category, outlet and item. Every total is a sum of the same rounded lines.
import type { Books } from '../books/books';
import { groupBy, sortBy } from '../collections';
import { sumMoney, toMoney, ZERO_MONEY, type Money } from '../money';
import { listUnpackedRuns } from '../production/stages';
import { sumQuantity, toQuantity, ZERO_QUANTITY, type Quantity } from '../quantity';
import { normalizeName } from '../search';
import type { Member } from '../team/tables';
import { calculateValue } from '../unitCost';
import { getInTransitStock } from './levels';
import { canSeeCost, ITEM_CATEGORIES, type Item, type ItemCategory } from './tables';

export type ValuationCategory = ItemCategory | 'inProduction';

/** One item at one outlet, with the factor and the cost that were in force. */
interface ItemLine extends Pick<Item, 'factor' | 'costPerPurchaseUnit'> {
  category: ItemCategory;
  itemId: string;
  /** Null for stock on the way between outlets. */
  outletId: string | null;
  qty: Quantity;
  value: Money;
}

/** One unpacked run. */
interface DoughLine {
  category: 'inProduction';
  outletId: string;
  value: Money;
}

export type ValuationLine = ItemLine | DoughLine;

export interface ValuedItem {
  item: Item;
  qty: Quantity;
  value: Money;
}

/** The cost of dough or of products would reveal what a recipe costs to make. */
export function listValuationCategories(viewer: Member): ValuationCategory[] {
  return canSeeCost(viewer, true) ? [...ITEM_CATEGORIES, 'inProduction'] : ['raw', 'packaging'];
}

/** Rounds the running total instead of each line, so that the lines add up to the item's value. */
function listItemLines(books: Books, item: Item): ItemLine[] {
  const { id: itemId, category, factor, costPerPurchaseUnit, unitCost } = item;
  const levels = [
    ...sortBy(books.findRows('stockLevel', 'itemId', itemId), ({ outletId }) => outletId),
    { outletId: null, qty: getInTransitStock(books, itemId) },
  ].filter(({ qty }) => qty !== 0);
  let cumulativeQty = ZERO_QUANTITY;
  return levels.map(({ outletId, qty }) => {
    const previousValue = calculateValue(cumulativeQty, unitCost);
    cumulativeQty = toQuantity(cumulativeQty + qty);
    const value = toMoney(calculateValue(cumulativeQty, unitCost) - previousValue);
    return { category, itemId, outletId, qty, value, factor, costPerPurchaseUnit };
  });
}

export function listValuationLines(books: Books, viewer: Member): ValuationLine[] {
  const categories = listValuationCategories(viewer);
  const itemLines = books.listRows('item').flatMap((item) => listItemLines(books, item));
  const doughLines = listUnpackedRuns(books).map(
    ({ outletId, costTotal = ZERO_MONEY }): DoughLine => ({
      category: 'inProduction',
      outletId,
      value: costTotal,
    })
  );
  return [...itemLines, ...doughLines].filter(({ category }) => categories.includes(category));
}

/** Sums the lines of `category`, or all of them. */
export function sumLines(lines: readonly ValuationLine[], category?: ValuationCategory): Money {
  return sumMoney(lines, (line) => (!category || line.category === category ? line.value : 0));
}

/** Groups the lines by outlet, highest value first. */
export function groupLinesByOutlet(
  lines: readonly ValuationLine[]
): [string | null, ValuationLine[]][] {
  return sortBy([...groupBy(lines, ({ outletId }) => outletId)], ([, group]) => -sumLines(group));
}

/** Sums the lines by item, in order of name. Each item has the factor and the cost of its lines. */
export function listValuedItems(books: Books, lines: readonly ValuationLine[]): ValuedItem[] {
  const itemLines = lines.filter((line) => line.category !== 'inProduction');
  const entries = [...groupBy(itemLines, ({ itemId }) => itemId)].flatMap(([itemId, group]) => {
    const item = books.getRow('item', itemId);
    if (!item) return [];
    const { factor, costPerPurchaseUnit } = group[0];
    return {
      item: { ...item, factor, costPerPurchaseUnit },
      qty: sumQuantity(group, ({ qty }) => qty),
      value: sumLines(group),
      sortName: normalizeName(item.name),
    };
  });
  return sortBy(entries, ({ sortName }) => sortName);
}

export function countUnpricedItems(valuedItems: readonly ValuedItem[]): number {
  return valuedItems.filter(({ item }) => item.costPerPurchaseUnit === null).length;
}
