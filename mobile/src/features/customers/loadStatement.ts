// Loads a customer's statement, from the device alone while offline.
import { requireRow } from '@loafbook/core/books/books';
import {
  addDays,
  getDayStart,
  getLocalDay,
  type DayRange,
  type Instant,
} from '@loafbook/core/calendar';
import { buildStatement, type Statement } from '@loafbook/core/customers/statement';
import { findRetentionBoundary } from '@loafbook/core/history/entries';

import { getBooks, selectBakery } from '@/state/books';
import { getCurrentTime } from '@/state/clock';
import { loadHistory } from '@/state/loadHistory';

const MAX_ENTRY_COUNT = 2000;

export interface LoadedStatement extends Statement {
  isOffline: boolean;
  /** Set if the period's entries before this instant were unavailable. `opening` includes them. */
  truncatedBefore: Instant | undefined;
}

/** Resolves to null if the available entries do not reach back to the period. */
export async function loadStatement(
  customerId: string,
  { from, to }: DayRange
): Promise<LoadedStatement | null> {
  const books = getBooks();
  const { timeZone } = selectBakery(books);
  const { balance } = requireRow(books, 'customer', customerId);
  const boundary = findRetentionBoundary(
    books,
    'customerEntry',
    getLocalDay(getCurrentTime(), timeZone)
  );
  const deviceEntryIds = new Set(books.listRows('customerEntry').map(({ id }) => id));

  const history = await loadHistory('customerEntry', { customerId, from }, MAX_ENTRY_COUNT);
  // `balance` excludes the entries that the device has yet to pull, so the statement must too.
  const entries = history.entries
    .map(({ row }) => row)
    .filter(
      ({ id, createdAt }) => deviceEntryIds.has(id) || !boundary || createdAt <= boundary.time
    );

  const truncatedBefore =
    history.entries.length > MAX_ENTRY_COUNT ? entries.at(-1)?.createdAt : history.completeAfter;
  const start = truncatedBefore ?? getDayStart(from, timeZone);
  const end = getDayStart(addDays(to, 1), timeZone);
  if (start >= end) return null;
  return {
    ...buildStatement(entries, balance, { start, end }),
    isOffline: history.isOffline,
    truncatedBefore,
  };
}
