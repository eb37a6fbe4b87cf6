// Reads the rows that each table's `retention` puts in a snapshot, one chunk at a time.
import { ROW_KINDS, TABLES, type RowChange, type RowKind } from '@loafbook/core/books/tables';
import { addDays, type Day } from '@loafbook/core/calendar';
import { listChildKinds } from '@loafbook/core/history/entries';

import type { MemberContext } from '../store/accountStore';
import type { BakeryReader, ScanKey, ScanRange } from '../store/bakeryStore';
import { toVisibleChanges } from './page';

/** Bounds the scan for a member who may see few or none of a capped table's rows. */
const MAX_SCANNED_PER_VISIBLE_ROW = 25;

export interface SnapshotScan {
  kind: RowKind;
  range: ScanRange;
  maxRows?: number;
}

export interface ScanProgress {
  before?: ScanKey;
  scannedCount: number;
  visibleCount: number;
}

export function listSnapshotScans(today: Day): SnapshotScan[] {
  return ROW_KINDS.flatMap((kind): SnapshotScan[] => {
    const { retention } = TABLES[kind];
    if (retention.type === 'none') return [];
    if (retention.type === 'all') return [{ kind, range: { type: 'all' } }];
    if (retention.type === 'withParent') {
      // Rows that have a parent are sent with it, which leaves those whose parent id is null.
      const { parentIdField: nullField, withoutParent } = retention;
      if (!withoutParent) return [{ kind, range: { type: 'open', field: nullField } }];
      const { field, days, maxRows } = withoutParent;
      const firstDay = addDays(today, -days);
      return [{ kind, range: { type: 'recent', field, firstDay, nullField }, maxRows }];
    }

    // Open rows go first, so that a row that closes between two pages is found by the second scan.
    const { field, days, maxRows } = retention;
    return [
      { kind, range: { type: 'open', field } },
      { kind, range: { type: 'recent', field, firstDay: addDays(today, -days) }, maxRows },
    ];
  });
}

/** Returns `parents` followed by their visible descendants. */
export async function addDescendants(
  reader: BakeryReader,
  context: MemberContext,
  parentKind: RowKind,
  parents: RowChange[]
): Promise<RowChange[]> {
  if (parents.length === 0) return [];
  const groups = [parents];
  for (const { kind, parentIdField } of listChildKinds(parentKind)) {
    const filter = { field: parentIdField, values: parents.map(({ id }) => id) };
    const children = toVisibleChanges(context, await reader.loadRows([{ kind, filter }]));
    groups.push(await addDescendants(reader, context, kind, children));
  }
  return groups.flat();
}

export function getScanKey(range: ScanRange, row: { id: string }): ScanKey {
  const { id } = row;
  return range.type === 'recent' ? { value: Reflect.get(row, range.field), id } : { id };
}

/** `nextProgress` is absent once the scan is complete. */
export async function readScanChunk(
  reader: BakeryReader,
  context: MemberContext,
  { kind, range, maxRows = Infinity }: SnapshotScan,
  rowsPerChunk: number,
  progress: ScanProgress = { scannedCount: 0, visibleCount: 0 }
): Promise<{ changes: RowChange[]; nextProgress?: ScanProgress }> {
  const rows = await reader.scanRows({
    kind,
    range,
    before: progress.before,
    limit: rowsPerChunk,
  });
  const scanned = rows.map((row) => ({ kind, id: row.id, row }) as RowChange);
  const visible = toVisibleChanges(context, scanned).slice(0, maxRows - progress.visibleCount);
  const changes = await addDescendants(reader, context, kind, visible);

  const scannedCount = progress.scannedCount + scanned.length;
  const visibleCount = progress.visibleCount + visible.length;
  const isAtLimit =
    visibleCount >= maxRows || scannedCount >= maxRows * MAX_SCANNED_PER_VISIBLE_ROW;
  const lastRowOfFullChunk = rows[rowsPerChunk - 1];
  if (isAtLimit || !lastRowOfFullChunk) return { changes };
  const before = getScanKey(range, lastRowOfFullChunk);
  return { changes, nextProgress: { before, scannedCount, visibleCount } };
}
