import type { Member } from '../team/tables';
import { TABLES, type Row, type RowChange, type RowKind } from './tables';

/** Returns `row` without the fields that `viewer` may not see, or null if it is hidden whole. */
export function redactRow<Kind extends RowKind>(
  viewer: Member,
  kind: Kind,
  row: Row<Kind>
): Row<Kind> | null {
  const table = TABLES[kind];
  if (!table.isVisible(viewer, row)) return null;
  const hiddenFields = table.getHiddenFields?.(viewer, row) ?? [];
  if (hiddenFields.length === 0 && !table.personalizeRow) return row;
  const redactedRow = { ...(table.personalizeRow?.(viewer, row) ?? row) };
  for (const field of hiddenFields) delete redactedRow[field];
  return redactedRow;
}

/** Filters `changes` by row and by field. */
export function redactChanges(viewer: Member, changes: readonly RowChange[]): RowChange[] {
  return changes.flatMap((change) => {
    if (!change.row)
      return TABLES[change.kind].isRemovalVisible?.(viewer) === false ? [] : [change];
    const row = redactRow(viewer, change.kind, change.row);
    return row ? [{ ...change, row } as RowChange] : [];
  });
}
