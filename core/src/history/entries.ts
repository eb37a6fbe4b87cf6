// A history's rows with their children, as the server sends them and as a device holds them.
import type { Books } from '../books/books';
import type { Retention, StringField } from '../books/tableDefinition';
import { ROW_KINDS, TABLES, type Row, type RowKind } from '../books/tables';
import { addDays, getLocalDay, type Day } from '../calendar';
import { sortBy } from '../collections';
import { matchesConditions, type HistoryConditions } from './filter';
import { HISTORIES, type HistoryFilter, type HistoryKind } from './kinds';
import { sortNewestFirst } from './order';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export interface HistoryEntry<Kind extends HistoryKind> {
  row: Row<Kind>;
  /** The rows that are retained with `row`, such as a sale's lines and payments. */
  children: { [ChildKind in RowKind]?: Row<ChildKind>[] };
}

export type HistoryQuery<Kind extends HistoryKind> = HistoryFilter<Kind> & {
  cursor?: string;
  limit?: number;
};

export interface HistoryPage<Kind extends HistoryKind> {
  entries: HistoryEntry<Kind>[];
  /** Null on the last page. Any other page may be short or empty. */
  nextCursor: string | null;
}

export function listChildKinds(parentKind: RowKind): { kind: RowKind; parentIdField: string }[] {
  return ROW_KINDS.flatMap((kind) => {
    const retention: Retention = TABLES[kind].retention;
    const isChild = retention.type === 'withParent' && retention.parentKind === parentKind;
    return isChild ? [{ kind, parentIdField: retention.parentIdField }] : [];
  });
}

export function createEntry<Kind extends HistoryKind>(
  books: Books,
  parentKind: Kind,
  row: Row<Kind>
): HistoryEntry<Kind> {
  const { joinedKinds = [] } = HISTORIES[parentKind];
  const childKinds = [
    ...listChildKinds(parentKind),
    ...joinedKinds.map((kind) => ({ kind, parentIdField: 'id' })),
  ];
  const children = childKinds.map(({ kind, parentIdField }) => [
    kind,
    books.findRows(kind, parentIdField as StringField<Row<RowKind>>, row.id),
  ]);
  return { row, children: Object.fromEntries(children) };
}

/** Lists the matching entries in `books`, newest first. */
export function listEntries<Kind extends HistoryKind>(
  books: Books,
  conditions: HistoryConditions<Kind>
): HistoryEntry<Kind>[] {
  const { kind } = conditions;
  const rows = books.listRows(kind).filter((row) => matchesConditions(row, conditions));
  return sortNewestFirst(
    kind,
    rows.map((row) => createEntry(books, kind, row))
  );
}

/** The device's version of a row wins, because sync keeps it current. */
export function mergeEntries<Kind extends HistoryKind>(
  kind: Kind,
  deviceEntries: readonly HistoryEntry<Kind>[],
  serverPages: readonly HistoryPage<Kind>[]
): HistoryEntry<Kind>[] {
  const entries = [...serverPages.flatMap((page) => page.entries), ...deviceEntries];
  const entriesById = new Map(entries.map((entry) => [entry.row.id, entry]));
  return sortNewestFirst(kind, [...entriesById.values()]);
}

/** A device holds every row that is newer than `time`, the time of the row with this `id`. */
export interface RetentionBoundary {
  id: string;
  time: string;
}

/** Lists the rows within the kind's retention, oldest first. */
function listRetainedRows(books: Books, kind: HistoryKind, today: Day): RetentionBoundary[] {
  const retention: Retention = TABLES[kind].retention;
  if (retention.type !== 'recent') return [];
  const { field, days, maxRows = Infinity } = retention;
  const firstDay = addDays(today, -days);
  const candidates = books.listRows(kind).flatMap((row) => {
    const time: unknown = Reflect.get(row, field);
    return typeof time === 'string' && time >= firstDay ? [{ id: row.id, time }] : [];
  });
  return sortBy(candidates, ({ time }) => time).slice(-maxRows);
}

/**
 * Returns the oldest row within the kind's retention, if there is one. A device may also hold older
 * rows that arrived late, but not the rows in between.
 */
export function findRetentionBoundary(
  books: Books,
  kind: HistoryKind,
  today: Day
): RetentionBoundary | undefined {
  return listRetainedRows(books, kind, today)[0];
}

export function isHeldByDevice(
  { start }: HistoryConditions,
  boundary?: RetentionBoundary
): boolean {
  return start !== undefined && boundary !== undefined && start > boundary.time;
}

/** Returns the first day from which a device holds every row of `kind`. */
export function getFirstHeldDay(
  books: Books,
  kind: HistoryKind,
  today: Day,
  timeZone: string
): Day {
  const retention: Retention = TABLES[kind].retention;
  if (retention.type !== 'recent') throw new Error(`Kind "${kind}" has no retention period`);
  const retainedRows = listRetainedRows(books, kind, today);
  const [oldestRow] = retainedRows;
  const isAtRowLimit = oldestRow && retainedRows.length === retention.maxRows;
  return isAtRowLimit
    ? addDays(getLocalDay(oldestRow.time, timeZone), 1)
    : addDays(today, 1 - retention.days);
}
