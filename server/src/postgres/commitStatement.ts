// Builds the single statement that writes a whole commit.
import { ROW_KINDS } from '@loafbook/core/books/tables';
import { groupBy } from '@loafbook/core/collections';
import { escapeIdentifier } from 'pg';

import type { Commit, LogEntry, StoredChange } from '../store/changeLog';
import type { ParameterList } from './parameterList';
import type { Table, Tables } from './rowTables';

/** json_to_recordset ignores unknown keys, which would silently drop a field without a column. */
function requireColumns(table: Table, row: object): void {
  for (const field of Object.keys(row)) {
    if (!table.columns.some((column) => column.field === field)) {
      throw new Error(`Table ${table.identifier} has no column for field "${field}"`);
    }
  }
}

function buildInsert(table: Table, rows: readonly object[], parameters: ParameterList): string {
  requireColumns(table, rows[0] ?? {});
  const identifiers = table.columns.map((column) => column.identifier);
  const definitions = table.columns.map(({ field, type }) => `${escapeIdentifier(field)} ${type}`);
  const insert = `
    INSERT INTO ${table.identifier} (bakery_id, ${identifiers.join(', ')})
    SELECT $1::uuid, * FROM json_to_recordset(${parameters.addValue(JSON.stringify(rows))})
      AS source (${definitions.join(', ')})`;
  if (table.isAppendOnly) return insert;

  const assignments = table.columns
    .filter(({ field }) => field !== 'id')
    .map(({ identifier }) => `${identifier} = excluded.${identifier}`);
  return `${insert} ON CONFLICT (bakery_id, id) DO UPDATE SET ${assignments.join(', ')}`;
}

function buildTableWrites(
  table: Table,
  changes: readonly StoredChange[],
  parameters: ParameterList
): string[] {
  const rows: object[] = [];
  const removedIds: string[] = [];
  for (const { id, row, revision } of changes) {
    if (row) rows.push(revision ? { ...row, revision } : row);
    else removedIds.push(id);
  }

  const writes = rows.length > 0 ? [buildInsert(table, rows, parameters)] : [];
  if (removedIds.length > 0) {
    const ids = parameters.addValue(removedIds);
    writes.push(`DELETE FROM ${table.identifier} WHERE bakery_id = $1 AND id = ANY (${ids})`);
  }
  return writes;
}

function buildLogInsert(entries: readonly LogEntry[], parameters: ParameterList): string {
  const tuples = entries.map((entry) => {
    const values = [entry.from.sequence, entry.to.committedAt, JSON.stringify(entry)];
    return `($1, ${values.map((value) => parameters.addValue(value)).join(', ')})`;
  });
  return `
    INSERT INTO change_log (bakery_id, from_sequence, committed_at, entry_json)
    VALUES ${tuples.join(', ')}`;
}

/** Foreign keys are checked at the end of a statement, so the order of its parts is irrelevant. */
export function buildCommitStatement(
  tables: Tables,
  { position, changes, records, logEntries }: Commit,
  parameters: ParameterList
): string {
  const changesByKind = groupBy(changes, (change) => change.kind);
  const writes = [
    ...ROW_KINDS.flatMap((kind) =>
      buildTableWrites(tables[kind], changesByKind.get(kind) ?? [], parameters)
    ),
    buildInsert(tables.record, records, parameters),
  ];
  if (logEntries.length > 0) writes.push(buildLogInsert(logEntries, parameters));
  return `
    WITH ${writes.map((write, index) => `write_${index} AS (${write})`).join(', ')}
    UPDATE bakery_head
    SET sequence = ${parameters.addValue(position.sequence)},
        committed_at = ${parameters.addValue(position.committedAt)}
    WHERE bakery_id = $1`;
}
