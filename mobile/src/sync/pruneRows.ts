// Applies each table's retention to the confirmed rows.
import type { Books, WritableBooks } from '@loafbook/core/books/books';
import type { RecentWindow, Retention } from '@loafbook/core/books/tableDefinition';
import { ROW_KINDS, TABLES, type RowKind } from '@loafbook/core/books/tables';
import { addDays, type Instant } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';

const DAY_LENGTH = 'YYYY-MM-DD'.length;

interface RowReference {
  id: string;
}

/** Omits the rows whose `field` is null, which retention always keeps. */
function listFieldValues(rows: RowReference[], field: string): { id: string; value: string }[] {
  return rows.flatMap((row) => {
    const value: unknown = Reflect.get(row, field);
    return typeof value === 'string' ? [{ id: row.id, value }] : [];
  });
}

function listRowsOutsideWindow(
  candidates: RowReference[],
  { field, days, maxRows = Infinity }: RecentWindow,
  now: Instant
): RowReference[] {
  const rows = sortBy(listFieldValues(candidates, field), (row) => row.value);
  const newest = rows.at(-1)?.value ?? now;
  // Counting back from the newest row keeps a clock that is set ahead from expiring everything.
  const referenceDay = (newest < now ? newest : now).slice(0, DAY_LENGTH);
  // The extra day covers the offset between UTC and the bakery's time zone.
  const firstKeptDay = addDays(referenceDay, -days - 1);
  const excessCount = rows.length - maxRows;
  return rows.filter(({ value }, index) => index < excessCount || value < firstKeptDay);
}

function listExpiredRows(books: Books, kind: RowKind, now: Instant): RowReference[] {
  const retention: Retention = TABLES[kind].retention;
  if (retention.type === 'all' || retention.type === 'none') return [];
  const rows = books.listRows(kind);
  if (retention.type === 'recent') return listRowsOutsideWindow(rows, retention, now);

  const { parentKind, parentIdField, withoutParent } = retention;
  const orphans = listFieldValues(rows, parentIdField).filter(
    ({ value }) => !books.getRow(parentKind as RowKind, value)
  );
  if (!withoutParent) return orphans;
  const standaloneRows = rows.filter((row) => Reflect.get(row, parentIdField) === null);
  return [...orphans, ...listRowsOutsideWindow(standaloneRows, withoutParent, now)];
}

/** Removes the expired rows and returns the kinds that lost any. */
export function pruneRows(books: WritableBooks, now: Instant): Set<RowKind> {
  const prunedKinds = new Set<RowKind>();
  const parentsFirst = sortBy(ROW_KINDS, (kind) =>
    Number(TABLES[kind].retention.type === 'withParent')
  );
  for (const kind of parentsFirst) {
    for (const { id } of listExpiredRows(books, kind, now)) {
      books.removeRow(kind, id);
      prunedKinds.add(kind);
    }
  }
  return prunedKinds;
}
