import type { Row, RowKind } from '@loafbook/core/books/tables';
import { TOTAL_MEASURES, type TotalKind } from '@loafbook/core/finance/tables';
import type { Dimension, TotalsQuery, TotalSum } from '@loafbook/core/finance/totalsQuery';
import type { DayEnd, StockHistory } from '@loafbook/core/stock/pastValuation';
import { escapeIdentifier, escapeLiteral } from 'pg';

import type {
  BakeryReader,
  HistoryScan,
  HistoryScanResult,
  ReceiptQuery,
  RowQuery,
  RowScan,
} from '../store/bakeryStore';
import type {
  BakeryHead,
  LogEntry,
  RecordOutcome,
  RecordReceipt,
  StoredChange,
} from '../store/changeLog';
import type { Queryable } from './database';
import { scanHistory } from './historyScan';
import { ParameterList } from './parameterList';
import { formatInstant, toIdentifier, type Tables } from './rowTables';
import { readStockHistory } from './stockHistory';
import { buildTotalRowsQuery } from './totalRows';

const MAX_LOG_ENTRIES_PER_READ = 500;

export const HEAD_EXPRESSION = `json_build_object(
  'epoch', bakery_head.epoch,
  'position', json_build_object(
    'sequence', bakery_head.sequence,
    'committedAt', ${formatInstant('bakery_head.committed_at')}))`;

export async function selectHead(
  connection: Queryable,
  bakeryId: string,
  lockClause: 'FOR NO KEY UPDATE' | '' = ''
): Promise<BakeryHead> {
  const [result] = await connection.query<{ head: BakeryHead }>(
    `SELECT ${HEAD_EXPRESSION} AS head FROM bakery_head WHERE bakery_id = $1 ${lockClause}`,
    [bakeryId]
  );
  if (!result) throw new Error(`No bakery has id ${bakeryId}`);
  return result.head;
}

function buildScanClauses({ range, before }: RowScan, parameters: ParameterList): string {
  const conditions = ['bakery_id = $1'];
  if (range.type === 'recent') {
    const column = toIdentifier(range.field);
    // PostgreSQL reads this form as a date and as a timestamptz, in any session time zone.
    conditions.push(`${column} >= ${parameters.addValue(`${range.firstDay}T00:00:00Z`)}`);
    if (range.nullField) conditions.push(`${toIdentifier(range.nullField)} IS NULL`);
    if (before) {
      const key = `${parameters.addValue(before.value)}, ${parameters.addValue(before.id)}`;
      conditions.push(`(${column}, id) < (${key})`);
    }
    return `WHERE ${conditions.join(' AND ')} ORDER BY ${column} DESC, id DESC`;
  }
  if (range.type === 'open') conditions.push(`${toIdentifier(range.field)} IS NULL`);
  if (before) conditions.push(`id < ${parameters.addValue(before.id)}`);
  // Sorting by the null column too makes the planner use its index instead of the primary key.
  const order = range.type === 'open' ? `${toIdentifier(range.field)} DESC, id DESC` : 'id DESC';
  return `WHERE ${conditions.join(' AND ')} ORDER BY ${order}`;
}

export class PostgresBakeryReader implements BakeryReader {
  constructor(
    protected readonly connection: Queryable,
    protected readonly tables: Tables,
    protected readonly bakeryId: string
  ) {}

  getHead(): Promise<BakeryHead> {
    return selectHead(this.connection, this.bakeryId);
  }

  loadRows(queries: readonly RowQuery[]): Promise<StoredChange[]> {
    const parameters = new ParameterList(this.bakeryId);
    const selects = queries.map(({ kind, filter }) => {
      const { identifier, rowExpression, isAppendOnly } = this.tables[kind];
      const condition = filter
        ? `AND ${toIdentifier(filter.field)} = ANY (${parameters.addValue(filter.values)})`
        : '';
      return `
        SELECT ${escapeLiteral(kind)} AS kind, id::text, ${rowExpression} AS row,
          ${isAppendOnly ? 'NULL::jsonb' : 'revision'} AS revision
        FROM ${identifier} WHERE bakery_id = $1 ${condition}`;
    });
    return this.connection.query(selects.join(' UNION ALL '), parameters.values);
  }

  async scanRows<Kind extends RowKind>(scan: RowScan<Kind>): Promise<Row<Kind>[]> {
    const { identifier, columns, rowExpression } = this.tables[scan.kind];
    const { range } = scan;
    if (range.type === 'open' && !columns.find(({ field }) => field === range.field)?.isNullable) {
      return [];
    }
    const parameters = new ParameterList(this.bakeryId);
    const results = await this.connection.query<{ row: Row<Kind> }>(
      `SELECT ${rowExpression} AS row FROM ${identifier} ${buildScanClauses(scan, parameters)}
       LIMIT ${parameters.addValue(scan.limit)}`,
      parameters.values
    );
    return results.map(({ row }) => row);
  }

  scanHistory(scan: HistoryScan): Promise<HistoryScanResult> {
    return scanHistory(this.connection, this.tables, this.bakeryId, scan);
  }

  findOutcomes(recordIds: readonly string[]): Promise<RecordOutcome[]> {
    return this.connection.query(
      `SELECT id, content_hash AS "contentHash", refusal
       FROM record WHERE bakery_id = $1 AND id = ANY ($2)`,
      [this.bakeryId, recordIds]
    );
  }

  listReceipts(query: ReceiptQuery): Promise<RecordReceipt[]> {
    return this.connection.query(
      `SELECT id, member_id AS "memberId", status
       FROM record
       WHERE bakery_id = $1 AND member_id = $2
         AND sequence BETWEEN (SELECT sequence FROM record WHERE bakery_id = $1 AND id = $3) AND $4
       ORDER BY sequence LIMIT $5`,
      [this.bakeryId, query.memberId, query.firstRecordId, query.lastSequence, query.limit]
    );
  }

  async readLog(fromSequence: number, toSequence: number, maxBytes: number): Promise<LogEntry[]> {
    // octet_length reads only a value's header, so entries past the limit are never fetched.
    const results = await this.connection.query<{ entryJson: string }>(
      `SELECT entry_json AS "entryJson"
       FROM (
         SELECT from_sequence, entry_json,
           sum(octet_length(entry_json)) OVER (ORDER BY from_sequence) AS cumulative_bytes
         FROM change_log
         WHERE bakery_id = $1 AND from_sequence >= $2 AND from_sequence < $3
         ORDER BY from_sequence LIMIT ${MAX_LOG_ENTRIES_PER_READ}
       ) AS entries
       WHERE cumulative_bytes - octet_length(entry_json) < $4
       ORDER BY from_sequence`,
      [this.bakeryId, fromSequence, toSequence, maxBytes]
    );
    return results.map(({ entryJson }) => JSON.parse(entryJson));
  }

  readStockHistory(dayEnd: DayEnd): Promise<StockHistory> {
    return readStockHistory(this.connection, this.tables, this.bakeryId, dayEnd);
  }

  sumTotals<Kind extends TotalKind, Field extends Dimension<Kind>>(
    query: TotalsQuery<Kind, Field>
  ): Promise<TotalSum<Kind, Field>[]> {
    const { kind, groupFields } = query;
    const parameters = new ParameterList(this.bakeryId);
    const columns = [
      ...groupFields.map((field) => `${toIdentifier(field)} AS ${escapeIdentifier(field)}`),
      ...TOTAL_MEASURES[kind].map(
        (field) => `sum(${toIdentifier(field)}) AS ${escapeIdentifier(field)}`
      ),
    ];
    return this.connection.query(
      `SELECT ${columns.join(', ')} FROM (${buildTotalRowsQuery(query, parameters)}) AS totals
       GROUP BY (${groupFields.map(toIdentifier).join(', ')}) HAVING sum(row_count) > 0`,
      parameters.values
    );
  }
}
