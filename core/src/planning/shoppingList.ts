// What to buy for some days of the plan, in whole purchase units.
import { requireRow, type Books } from '../books/books';
import { groupBy, sortBy } from '../collections';
import { sumMoney, ZERO_MONEY, type Money } from '../money';
import { convertUnitsToQuantity, sumQuantity, toQuantity } from '../quantity';
import type { Ingredient } from '../recipes/tables';
import { normalizeName } from '../search';
import { getTotalStock } from '../stock/levels';
import { isProduct, type Item } from '../stock/tables';
import { calculateValue } from '../unitCost';
import type { DayPlan } from './bakePlan';

export interface ShoppingLine {
  item: Item;
  purchaseUnitCount: number;
  /** At the item's current cost. Null if that is unknown. */
  cost: Money | null;
}

export interface SupplierGroup {
  supplier: string | null;
  lines: ShoppingLine[];
}

export interface ShoppingList {
  groups: SupplierGroup[];
  totalCost: Money;
  unpricedCount: number;
}

function listRequirements({ runs, lines }: DayPlan): Ingredient[] {
  const purchasedProducts = lines
    .filter(({ source }) => source === 'purchase')
    .map((line) => ({ itemId: line.item.id, qty: convertUnitsToQuantity(line.neededUnits) }));
  return [...runs.flatMap((run) => run.lines), ...purchasedProducts];
}

/** Groups by last supplier, because a receipt has one. Items without a supplier come last. */
export function buildShoppingList(books: Books, dayPlans: readonly DayPlan[]): ShoppingList {
  const requirements = groupBy(dayPlans.flatMap(listRequirements), ({ itemId }) => itemId);
  const lines = [...requirements].flatMap(([itemId, itemRequirements]): ShoppingLine[] => {
    const item = requireRow(books, 'item', itemId);
    // The plan has already deducted a product's stock.
    const stock = isProduct(item) ? 0 : Math.max(getTotalStock(books, itemId), 0);
    const shortfall = sumQuantity(itemRequirements, ({ qty }) => qty) - stock;
    if (shortfall <= 0) return [];
    const purchaseUnitCount = Math.ceil(shortfall / item.factor);
    const qty = toQuantity(purchaseUnitCount * item.factor);
    const cost = item.unitCost ? calculateValue(qty, item.unitCost) : null;
    return [{ item, purchaseUnitCount, cost }];
  });
  const sortedLines = sortBy(
    lines,
    ({ item }) => Number(!item.lastSupplier),
    ({ item }) => normalizeName(item.lastSupplier ?? ''),
    ({ item }) => normalizeName(item.name)
  );
  const linesBySupplier = groupBy(sortedLines, ({ item }) => item.lastSupplier ?? null);
  return {
    groups: [...linesBySupplier].map(([supplier, groupLines]) => ({ supplier, lines: groupLines })),
    totalCost: sumMoney(lines, ({ cost }) => cost ?? ZERO_MONEY),
    unpricedCount: lines.filter(({ cost }) => cost === null).length,
  };
}
