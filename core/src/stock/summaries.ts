// What the stock list shows for each item.
import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { normalizeName } from '../search';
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

/** Lists low and negative stock first, then by name. An archived item stays while it has stock. */
export function listStockSummaries(books: Books): StockSummary[] {
  const entries = books
    .listRows('item')
    .map((item) => ({ summary: summarizeStock(books, item), sortName: normalizeName(item.name) }))
    .filter(({ summary }) => !summary.item.archived || summary.qty !== 0);
  return sortBy(
    entries,
    ({ summary }) => (summary.isLow || summary.isNegative ? 0 : 1),
    ({ sortName }) => sortName
  ).map(({ summary }) => summary);
}
