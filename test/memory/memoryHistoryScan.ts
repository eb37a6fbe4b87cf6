import type { Books } from '@loafbook/core/books/books';
import { getIndexedConditions, matchesConditions } from '@loafbook/core/history/filter';
import { listEntries } from '@loafbook/core/history/entries';
import { listOrderFields } from '@loafbook/core/history/order';
import type { HistoryScan } from '@loafbook/server/store/bakeryStore';

function isPastCursor(row: object, { conditions, before }: HistoryScan) {
  if (!before) return true;
  const key = listOrderFields(conditions.kind).map((field) => Reflect.get(row, field));
  const index = key.findIndex((value, keyIndex) => value !== before[keyIndex]);
  return index >= 0 && key[index] < before[index]!;
}

export function scanMemoryHistory(books: Books, scan: HistoryScan) {
  const { conditions, limit, maxScannedRows } = scan;
  const scannedRows = listEntries(books, getIndexedConditions(conditions))
    .map(({ row }) => row)
    .filter((row) => isPastCursor(row, scan))
    .slice(0, maxScannedRows);
  const rows = scannedRows
    .filter((row, index) => matchesConditions(row, conditions) || index === maxScannedRows - 1)
    .slice(0, limit);
  return { rows, isAtLimit: rows.length === limit || scannedRows.length === maxScannedRows };
}
