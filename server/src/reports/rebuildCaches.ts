// Stock levels and totals are caches of the ledger. This module recomputes them from it.
import { isDeepStrictEqual } from 'node:util';

import { requireRow } from '@loafbook/core/books/books';
import { MemoryBooks } from '@loafbook/core/books/memoryBooks';
import type { Row, RowChange, RowKind } from '@loafbook/core/books/tables';
import { toInstant } from '@loafbook/core/calendar';
import { addLedgerRowToTotals, LEDGER_KINDS } from '@loafbook/core/finance/totals';
import { addToStockLevel } from '@loafbook/core/stock/movements';

import { CACHE_KINDS } from '../books/cacheKinds';
import { CommitBuilder } from '../books/commitBuilder';
import { queryBooks } from '../books/lazyBooks';
import { scanPages } from '../books/scanPages';
import type { Services } from '../services';
import type { BakeryReader, BakeryTransaction } from '../store/bakeryStore';

const ROWS_PER_READ = 1000;

/** A null row does not exist on that side. */
export interface CacheDifference {
  kind: RowKind;
  id: string;
  stored: object | null;
  expected: object | null;
}

async function* streamRows<Kind extends RowKind>(
  reader: BakeryReader,
  kind: Kind
): AsyncGenerator<Row<Kind>> {
  for await (const rows of scanPages(reader, kind, ROWS_PER_READ)) yield* rows;
}

/** Memory grows with the number of totals, not with the number of ledger rows. */
async function calculateCaches(reader: BakeryReader, bakeryId: string): Promise<MemoryBooks> {
  const { timeZone } = await queryBooks(reader, (books) => requireRow(books, 'bakery', bakeryId));
  const caches = new MemoryBooks();
  for (const kind of LEDGER_KINDS) {
    for await (const row of streamRows(reader, kind)) {
      addLedgerRowToTotals(caches, kind, row, timeZone);
      if (kind === 'movement') addToStockLevel(caches, row as Row<'movement'>);
    }
  }
  return caches;
}

async function findDifferences(reader: BakeryReader, bakeryId: string): Promise<CacheDifference[]> {
  const unmatchedRows = await calculateCaches(reader, bakeryId);
  const differences: CacheDifference[] = [];
  for (const kind of CACHE_KINDS) {
    for await (const stored of streamRows(reader, kind)) {
      const { id } = stored;
      const expected = unmatchedRows.getRow(kind, id) ?? null;
      if (!isDeepStrictEqual(stored, expected)) differences.push({ kind, id, stored, expected });
      unmatchedRows.removeRow(kind, id);
    }
    for (const expected of unmatchedRows.listRows(kind)) {
      differences.push({ kind, id: expected.id, stored: null, expected });
    }
  }
  return differences;
}

/** Writes the corrections as one commit. `builder` must start at the transaction's last position. */
export async function correctCaches(
  transaction: BakeryTransaction,
  bakeryId: string,
  builder: CommitBuilder
): Promise<CacheDifference[]> {
  const differences = await findDifferences(transaction, bakeryId);
  for (const { kind, id, expected } of differences) {
    builder.addChanges([{ kind, id, row: expected } as RowChange]);
  }
  if (differences.length > 0) await transaction.writeCommit(builder.buildCommit());
  return differences;
}

/**
 * Corrects the bakery's caches and returns what differed. The corrections go through the change
 * log, so devices and running servers receive them. Pushes are blocked only if something differs.
 */
export async function rebuildCaches(
  { store, clock }: Omit<Services, 'mailer'>,
  bakeryId: string
): Promise<CacheDifference[]> {
  const unlockedDifferences = await store.bakeries.readConsistently(bakeryId, (reader) =>
    findDifferences(reader, bakeryId)
  );
  if (unlockedDifferences.length === 0) return [];

  return store.bakeries.runTransaction(bakeryId, (transaction) =>
    correctCaches(
      transaction,
      bakeryId,
      new CommitBuilder(transaction.head.position, toInstant(clock.now()))
    )
  );
}
