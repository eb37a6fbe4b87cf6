import { applyChanges, MemoryBooks } from '@loafbook/core/books/memoryBooks';
import type { RowChange } from '@loafbook/core/books/tables';
import { listEntries, type HistoryPage } from '@loafbook/core/history/entries';
import { HISTORIES, type HistoryKind } from '@loafbook/core/history/kinds';
import { getCursorAfter } from '@loafbook/core/history/order';

import type { MemberContext } from '../store/accountStore';
import type { BakeryReader, HistoryScan } from '../store/bakeryStore';
import { toVisibleChanges } from '../sync/page';
import { addDescendants } from '../sync/snapshotScan';

async function loadCandidates(
  reader: BakeryReader,
  scan: HistoryScan
): Promise<{ changes: RowChange[]; nextCursor: string | null }> {
  const { kind, equalities } = scan.conditions;
  const id = equalities.find(({ field }) => field === 'id')?.value;
  if (id) {
    const changes = await reader.loadRows([{ kind, filter: { field: 'id', values: [id] } }]);
    return { changes, nextCursor: null };
  }

  const { rows, isAtLimit } = await reader.scanHistory(scan);
  const lastRow = rows.at(-1);
  return {
    changes: rows.map((row) => ({ kind, id: row.id, row }) as RowChange),
    nextCursor: isAtLimit && lastRow ? getCursorAfter(kind, lastRow) : null,
  };
}

/** Returns the matching rows and their children, as far as the member may see them. */
export async function readHistoryPage(
  reader: BakeryReader,
  context: MemberContext,
  scan: HistoryScan
): Promise<HistoryPage<HistoryKind>> {
  const { changes, nextCursor } = await loadCandidates(reader, scan);
  const parents = toVisibleChanges(context, changes);
  const books = new MemoryBooks();
  applyChanges(books, await addDescendants(reader, context, scan.conditions.kind, parents));
  for (const kind of HISTORIES[scan.conditions.kind].joinedKinds ?? []) {
    const filter = { field: 'id', values: parents.map(({ id }) => id) };
    applyChanges(books, toVisibleChanges(context, await reader.loadRows([{ kind, filter }])));
  }
  return { entries: listEntries(books, scan.conditions), nextCursor };
}
