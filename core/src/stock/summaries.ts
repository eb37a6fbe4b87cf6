// What the stock list shows for each item.
import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { ZERO_QUANTITY } from '../quantity';
import { normalizeName } from '../search';
import { calculateValue } from '../unitCost';
import { isLowStock } from './levels';
import type { Item } from './tables';
import { calculateItemValuation, type ItemValuation } from './valuation';

export interface StockSummary extends ItemValuation {
  item: Item;
  isLow: boolean;
  /** True if any outlet is below zero, which the total could hide. */
  isNegative: boolean;
}

export function summarizeStock(books: Books, item: Item): StockSummary {
  const valuation = calculateItemValuation(books, item);
  return {
    ...valuation,
    item,
    isLow: isLowStock(books, item),
    isNegative: Object.values(valuation.outlets).some((qty) => qty < 0),
  };
}

/** `isLow` is unchanged, because a reorder level applies to the bakery's total. */
export function restrictToOutlet(summary: StockSummary, outletId: string): StockSummary {
  const qty = summary.outlets[outletId] ?? ZERO_QUANTITY;
  return {
    ...summary,
    qty,
    inTransitQty: undefined,
    value: calculateValue(qty, summary.item.unitCost),
    isNegative: qty < 0,
  };
}

function summarizeItems(books: Books, items: Item[]): StockSummary[] {
  return sortBy(
    items.map((item) => summarizeStock(books, item)),
    ({ isLow, isNegative }) => (isLow || isNegative ? 0 : 1),
    ({ item }) => normalizeName(item.name)
  );
}

/** Lists low and negative stock first, then by name. An archived item stays while it has stock. */
export function listStockSummaries(books: Books): StockSummary[] {
  return summarizeItems(books, books.listRows('item')).filter(
    ({ item, qty }) => !item.archived || qty !== 0
  );
}

export function listArchivedSummaries(books: Books): StockSummary[] {
  const archivedItems = books.listRows('item').filter((item) => item.archived);
  return summarizeItems(books, archivedItems);
}
