import type { Books } from '@loafbook/core/books/books';
import { summarizeStock, type StockSummary } from '@loafbook/core/stock/summaries';

import { useBooks } from '@/state/books';

function selectSummary(books: Books, itemId: string | undefined): StockSummary | undefined {
  const item = itemId ? books.getRow('item', itemId) : undefined;
  return item && summarizeStock(books, item);
}

/** Returns undefined if `itemId`, which usually comes from the URL, names no item. */
export function useStockSummary(itemId: string | undefined): StockSummary | undefined {
  return useBooks(selectSummary, itemId);
}
