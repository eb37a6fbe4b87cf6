// Maps each row kind to its table by name: kind `saleLine` is table `sale_line`, and field
// `unitPrice` is column `unit_price`. Columns and their types come from PostgreSQL's catalog, so
// a new kind or field needs only its definition in core and a migration.
import { ROW_KINDS, TABLES, type RowKind } from '@loafbook/core/books/tables';
import { groupBy } from '@loafbook/core/collections';
import { escapeIdentifier, escapeLiteral } from 'pg';

import type { Queryable } from './database';

export interface Column {
  field: string;
  /** The quoted name. */
  identifier: string;
  type: string;
  isNullable: boolean;
}

export interface Table {
  /** The quoted name. */
  identifier: string;
  /** Every column except `bakery_id`. */
  columns: Column[];
  isAppendOnly: boolean;
  /** An SQL expression for a row as core defines it. The table must have no alias. */
  rowExpression: string;
}

export type Tables = Record<RowKind | 'record', Table>;

interface CatalogColumn {
  tableName: string;
  name: string;
  type: string;
  isNullable: boolean;
}

export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
}

/** Returns the quoted column or table name for a field or kind. */
export function toIdentifier(name: string): string {
  return escapeIdentifier(toSnakeCase(name));
}

/** Returns SQL that formats a timestamptz as `Date.toISOString` does. */
export function formatInstant(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildRowExpression(tableIdentifier: string, columns: readonly Column[]): string {
  const properties = columns
    .filter(({ field }) => field !== 'revision')
    .map(({ field, identifier, type }) => {
      const column = `${tableIdentifier}.${identifier}`;
      const value = type === 'timestamp with time zone' ? formatInstant(column) : column;
      return `${escapeLiteral(field)}, ${value}`;
    });
  return `json_build_object(${properties.join(', ')})`;
}

function describeTable(kind: keyof Tables, catalogColumns: CatalogColumn[] | undefined): Table {
  const identifier = toIdentifier(kind);
  if (!catalogColumns) throw new Error(`No migration creates table ${identifier} for "${kind}"`);
  const columns = catalogColumns.map(({ name, type, isNullable }) => ({
    field: toCamelCase(name),
    identifier: escapeIdentifier(name),
    type,
    isNullable,
  }));
  const isAppendOnly = kind === 'record' || TABLES[kind].isAppendOnly;
  return {
    identifier,
    columns,
    isAppendOnly,
    rowExpression: buildRowExpression(identifier, columns),
  };
}

export async function loadTables(database: Queryable): Promise<Tables> {
  const kinds = [...ROW_KINDS, 'record' as const];
  const catalogColumns = await database.query<CatalogColumn>(
    `SELECT table_name AS "tableName", attname AS name, format_type(atttypid, atttypmod) AS type,
       NOT attnotnull AS "isNullable"
     FROM unnest($1::text[]) AS table_name
     JOIN pg_attribute ON attrelid = to_regclass(quote_ident(table_name))
     WHERE attnum > 0 AND NOT attisdropped AND attname <> 'bakery_id'
     ORDER BY attnum`,
    [kinds.map(toSnakeCase)]
  );
  const columnsByKind = groupBy(catalogColumns, (column) => toCamelCase(column.tableName));
  const entries = kinds.map((kind) => [kind, describeTable(kind, columnsByKind.get(kind))]);
  return Object.fromEntries(entries) as Tables;
}
