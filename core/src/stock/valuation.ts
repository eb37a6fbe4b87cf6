import { requireRow, type Books } from '../books/books';
import type { DraftBooks } from '../books/draftBooks';
import { sumMoney, toMoney, ZERO_MONEY, type Money } from '../money';
import { listUnpackedRuns } from '../production/stages';
import type { Quantity } from '../quantity';
import { calculateValue, exceedsMoneyLimit } from '../unitCost';
import { getInTransitStock, getTotalStock, listChangedItemIds } from './levels';
import type { Item, ItemCategory } from './tables';

export interface ItemValuation {
  itemId: string;
  qty: Quantity;
  value: Money;
  /** Quantity by outlet id. */
  outlets: Record<string, Quantity>;
  /** The part of `qty` that is on the way between outlets. Absent when there is none. */
  inTransitQty?: Quantity;
}

export interface StockReport {
  items: ItemValuation[];
  totals: Record<ItemCategory | 'inProduction', Money>;
}

export function calculateItemValuation(books: Books, item: Item): ItemValuation {
  const levels = books.findRows('stockLevel', 'itemId', item.id);
  const qty = getTotalStock(books, item.id);
  const inTransitQty = getInTransitStock(books, item.id);
  return {
    itemId: item.id,
    qty,
    value: calculateValue(qty, item.unitCost),
    outlets: Object.fromEntries(levels.map((level) => [level.outletId, level.qty])),
    ...(inTransitQty !== 0 && { inTransitQty }),
  };
}

/** Values stock at current cost. Reads items, stock levels and runs in progress. */
export function buildStockReport(books: Books): StockReport {
  const inProduction = sumMoney(listUnpackedRuns(books), (run) => run.costTotal ?? 0);
  const totals = { raw: ZERO_MONEY, packaging: ZERO_MONEY, finished: ZERO_MONEY, inProduction };
  const items: ItemValuation[] = [];
  for (const item of books.listRows('item')) {
    const valuation = calculateItemValuation(books, item);
    items.push(valuation);
    totals[item.category] = toMoney(totals[item.category] + valuation.value);
  }
  return { items, totals };
}

/**
 * Throws `UnsafeIntegerError` if the draft makes the valuation overflow. The report reads every
 * item, so it is built only when a changed item's stock is worth more than `LIMITS.money`.
 */
export function requireSafeValuation(books: DraftBooks): void {
  const hasExtremeValue = listChangedItemIds(books).some((itemId) => {
    const { unitCost } = requireRow(books, 'item', itemId);
    return unitCost && exceedsMoneyLimit(getTotalStock(books, itemId), unitCost);
  });
  if (hasExtremeValue) sumMoney(Object.values(buildStockReport(books).totals), (total) => total);
}
