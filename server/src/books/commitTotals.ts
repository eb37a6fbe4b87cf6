// Totals are added once per log entry instead of once per record. A total that isn't loaded then
// costs one read, and never a second pass over the rules.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { DraftBooks } from '@loafbook/core/books/draftBooks';
import { MemoryBooks } from '@loafbook/core/books/memoryBooks';
import type { Row } from '@loafbook/core/books/tables';
import { getLocalDay } from '@loafbook/core/calendar';
import {
  addIncrement,
  addLedgerRowToTotals,
  isLedgerKind,
  TOTAL_KINDS,
} from '@loafbook/core/finance/totals';

import type { BakeryReader } from '../store/bakeryStore';
import type { Commit, LogEntry, StoredChange } from '../store/changeLog';
import type { LazyBooks } from './lazyBooks';
import { getRowKey } from './revisions';

/** `increments` holds the totals of the entry's ledger rows alone. */
interface EntryIncrements {
  entry: LogEntry;
  increments: Books;
}

function calculateIncrements(entry: LogEntry, timeZone: string): EntryIncrements {
  const increments = new MemoryBooks();
  for (const { kind, row } of entry.changes) {
    if (row && isLedgerKind(kind))
      addLedgerRowToTotals(increments, kind, row as Row<typeof kind>, timeZone);
  }
  return { entry, increments };
}

function applyIncrements(
  storedBooks: Books,
  commit: Commit,
  entries: readonly EntryIncrements[]
): Commit {
  const totals = new DraftBooks(storedBooks);
  const finalChanges = new Map<string, StoredChange>();
  const logEntries = entries.map(({ entry, increments }) => {
    const { sequence } = entry.to;
    const revision = { sequence, deviceId: null, otherDeviceSequence: sequence };
    const totalChanges = TOTAL_KINDS.flatMap((kind) =>
      increments.listRows(kind).map((increment) => {
        const row = addIncrement(totals, kind, increment);
        return { kind, id: row.id, row, revision } as StoredChange;
      })
    );
    for (const change of totalChanges) finalChanges.set(getRowKey(change.kind, change.id), change);
    return { ...entry, changes: [...entry.changes, ...totalChanges] };
  });
  return { ...commit, changes: [...commit.changes, ...finalChanges.values()], logEntries };
}

/** Returns `commit` with the totals of its ledger rows. `books` must not include it yet. */
export async function addCommitTotals(
  commit: Commit,
  bakeryId: string,
  books: LazyBooks,
  reader: BakeryReader
): Promise<Commit> {
  const { timeZone } = await books.evaluate(reader, () => requireRow(books, 'bakery', bakeryId));
  const entries = commit.logEntries.map((entry) => calculateIncrements(entry, timeZone));
  const today = getLocalDay(commit.position.committedAt, timeZone);
  return books.evaluate(reader, () => {
    // With the whole day loaded, the first sale of an hour or a product needs no read.
    for (const kind of TOTAL_KINDS) books.requestRows(kind, 'day', today);
    return applyIncrements(books, commit, entries);
  });
}
