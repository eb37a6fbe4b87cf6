// One bakery's committed rows, records and change log.
import { IndexedTable } from '@loafbook/core/books/indexedTable';
import { ROW_KINDS, TABLES, type Row, type RowKind } from '@loafbook/core/books/tables';
import { applyChanges, MemoryBooks } from '@loafbook/core/books/memoryBooks';
import type { StringField } from '@loafbook/core/books/tableDefinition';
import type { Instant } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import type { TotalKind } from '@loafbook/core/finance/tables';
import {
  sumTotals,
  type Dimension,
  type TotalsQuery,
  type TotalSum,
} from '@loafbook/core/finance/totalsQuery';
import type { DayEnd, StockHistory } from '@loafbook/core/stock/pastValuation';
import { getRowKey } from '@loafbook/server/books/revisions';
import type {
  BakeryReader,
  HistoryScan,
  ReceiptQuery,
  RowQuery,
  RowScan,
  ScanKey,
  ScanRange,
} from '@loafbook/server/store/bakeryStore';
import {
  INITIAL_POSITION,
  type BakeryHead,
  type Commit,
  type LogEntry,
  type StoredChange,
  type StoredRecord,
} from '@loafbook/server/store/changeLog';
import { ConstraintViolationError } from '@loafbook/server/store/store';
import { getScanKey } from '@loafbook/server/sync/snapshotScan';

import { scanMemoryHistory } from './memoryHistoryScan';

function isInRange(row: object, range: ScanRange) {
  if (range.type === 'all') return true;
  const value = Reflect.get(row, range.field);
  if (range.type === 'open') return value === null;
  if (range.nullField && Reflect.get(row, range.nullField) !== null) return false;
  return value !== null && value >= range.firstDay;
}

function formatScanKey({ value = '', id }: ScanKey) {
  return `${value} ${id}`;
}

export class MemoryBakery implements BakeryReader {
  readonly books = new MemoryBooks();
  readonly records = new IndexedTable<StoredRecord>();
  head: BakeryHead;
  private revisions = new Map<string, StoredChange['revision']>();
  private log: { entry: LogEntry; byteCount: number }[] = [];

  constructor(epoch: string) {
    this.head = { epoch, position: INITIAL_POSITION };
  }

  clone() {
    const copy = new MemoryBakery(this.head.epoch);
    for (const kind of ROW_KINDS) {
      for (const row of this.books.listRows(kind)) copy.books.putRow(kind, row);
    }
    for (const record of this.records.listRows()) copy.records.putRow(record);
    copy.head = this.head;
    copy.revisions = new Map(this.revisions);
    copy.log = [...this.log];
    return copy;
  }

  /** Enforces the primary keys of records and append-only rows, but no foreign key or check. */
  checkConstraints({ records, changes }: Commit) {
    for (const { id } of records) {
      if (this.records.getRow(id)) throw new ConstraintViolationError(`Record ${id} exists`);
    }
    for (const { kind, id } of changes) {
      if (TABLES[kind].isAppendOnly && this.books.getRow(kind, id)) {
        throw new ConstraintViolationError(`Row ${id} of append-only kind "${kind}" exists`);
      }
    }
  }

  applyCommit({ position, changes, records, logEntries }: Commit) {
    applyChanges(this.books, changes);
    for (const { kind, id, revision } of changes) this.revisions.set(getRowKey(kind, id), revision);
    for (const record of records) this.records.putRow(record);
    for (const entry of logEntries)
      this.log.push({ entry, byteCount: JSON.stringify(entry).length });
    this.head = { ...this.head, position };
  }

  pruneLog(cutoff: Instant) {
    this.log = this.log.filter(({ entry }) => entry.to.committedAt >= cutoff);
  }

  async getHead() {
    return this.head;
  }

  async loadRows(queries: readonly RowQuery[]) {
    return queries.flatMap((query) =>
      this.selectRows(query).map((row) => {
        const revision = this.revisions.get(getRowKey(query.kind, row.id)) ?? null;
        return { kind: query.kind, id: row.id, row, revision } as StoredChange;
      })
    );
  }

  async scanRows<Kind extends RowKind>({ kind, range, before, limit }: RowScan<Kind>) {
    const getKey = (row: Row<Kind>) => formatScanKey(getScanKey(range, row));
    const rows = this.books
      .listRows(kind)
      .filter((row) => isInRange(row, range) && (!before || getKey(row) < formatScanKey(before)));
    return sortBy(rows, getKey).reverse().slice(0, limit);
  }

  async scanHistory(scan: HistoryScan) {
    return scanMemoryHistory(this.books, scan);
  }

  async findOutcomes(recordIds: readonly string[]) {
    return recordIds.flatMap((id) => this.records.getRow(id) ?? []);
  }

  async listReceipts({ memberId, firstRecordId, lastSequence, limit }: ReceiptQuery) {
    const firstRecord = this.records.getRow(firstRecordId);
    if (!firstRecord) return [];
    return this.records
      .findRows('memberId', memberId)
      .filter(({ sequence }) => sequence >= firstRecord.sequence && sequence <= lastSequence)
      .slice(0, limit);
  }

  async readLog(fromSequence: number, toSequence: number, maxBytes: number) {
    const entries: LogEntry[] = [];
    let totalBytes = 0;
    for (const { entry, byteCount } of this.log) {
      if (entry.from.sequence < fromSequence) continue;
      if (entry.from.sequence >= toSequence || totalBytes >= maxBytes) break;
      entries.push(entry);
      totalBytes += byteCount;
    }
    return entries;
  }

  async readStockHistory({ day, at }: DayEnd): Promise<StockHistory> {
    const totals = [...this.books.listRows('stockTotal'), ...this.books.listRows('productTotal')];
    const isAfterDay = (instant: Instant | null) => instant === null || instant > at;
    return {
      laterTotals: totals
        .filter((total) => total.day > day)
        .map((total) => ({ netQty: 0, netDispatchedQty: 0, units: 0, ...total })),
      costVersions: this.books.listRows('costVersion'),
      unpackedRuns: this.books
        .listRows('productionRun')
        .filter(
          (run) => run.startedAt <= at && isAfterDay(run.packedAt) && isAfterDay(run.finishedAt)
        ),
    };
  }

  async sumTotals<Kind extends TotalKind, Field extends Dimension<Kind>>(
    query: TotalsQuery<Kind, Field>
  ): Promise<TotalSum<Kind, Field>[]> {
    return sumTotals(this.books, query);
  }

  private selectRows({ kind, filter }: RowQuery) {
    if (!filter) return this.books.listRows(kind);
    const field = filter.field as StringField<Row<RowKind>>;
    return filter.values.flatMap((value) => this.books.findRows(kind, field, value));
  }
}
