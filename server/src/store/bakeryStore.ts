import type { Row, RowKind } from '@loafbook/core/books/tables';
import type { Day } from '@loafbook/core/calendar';
import type { TotalKind } from '@loafbook/core/finance/tables';
import type { Dimension, TotalsQuery, TotalSum } from '@loafbook/core/finance/totalsQuery';
import type { HistoryConditions } from '@loafbook/core/history/filter';
import type { HistoryKind } from '@loafbook/core/history/kinds';
import type { HistoryKey } from '@loafbook/core/history/order';
import type { DayEnd, StockHistory } from '@loafbook/core/stock/pastValuation';

import type {
  BakeryHead,
  Commit,
  LogEntry,
  RecordOutcome,
  RecordReceipt,
  StoredChange,
} from './changeLog';

/** Selects the rows whose `field` is one of `values`, or the whole table without a `filter`. */
export interface RowQuery {
  kind: RowKind;
  filter?: { field: string; values: string[] };
}

export type ScanRange =
  | { type: 'all' }
  /** Rows whose `field` is null. */
  | { type: 'open'; field: string }
  /** Rows whose `field`, an Instant or a Day, is at least `firstDay` in string order. */
  | {
      type: 'recent';
      field: string;
      firstDay: Day;
      /** Limits the range to the rows in which this field is null. */
      nullField?: string;
    };

/** `value` is that of the range's `field`. Only a `recent` range has it. */
export interface ScanKey {
  value?: string;
  id: string;
}

/** One page of a range, in descending order of `ScanKey`. */
export interface RowScan<Kind extends RowKind = RowKind> {
  kind: Kind;
  range: ScanRange;
  before?: ScanKey;
  limit: number;
}

/** Examines the rows of `getIndexedConditions`, newest first, until either limit is reached. */
export interface HistoryScan {
  conditions: HistoryConditions;
  before?: HistoryKey;
  limit: number;
  maxScannedRows: number;
}

export interface HistoryScanResult {
  /** The matches, then the row at `maxScannedRows` if the scan reached it, matching or not. */
  rows: Row<HistoryKind>[];
  /** Whether a limit ended the scan, which then continues from the last of `rows`. */
  isAtLimit: boolean;
}

/** Selects a member's records from `firstRecordId` to `lastSequence`, both inclusive. */
export interface ReceiptQuery {
  memberId: string;
  firstRecordId: string;
  lastSequence: number;
  limit: number;
}

/** Reads one bakery. No method can reach another bakery's data. */
export interface BakeryReader {
  getHead(): Promise<BakeryHead>;
  /** A row that matches several queries may be returned more than once. */
  loadRows(queries: readonly RowQuery[]): Promise<StoredChange[]>;
  scanRows<Kind extends RowKind>(scan: RowScan<Kind>): Promise<Row<Kind>[]>;
  /** Call it within `readConsistently`. */
  scanHistory(scan: HistoryScan): Promise<HistoryScanResult>;
  findOutcomes(recordIds: readonly string[]): Promise<RecordOutcome[]>;
  /** In sequence order. Empty if `firstRecordId` is unknown. */
  listReceipts(query: ReceiptQuery): Promise<RecordReceipt[]>;
  /**
   * Returns a prefix of the entries between the two sequences, in order: at least one if any
   * exists, and none after the one that takes their JSON size past `maxBytes`.
   */
  readLog(fromSequence: number, toSequence: number, maxBytes: number): Promise<LogEntry[]>;
  /** Call it within `readConsistently`. */
  readStockHistory(dayEnd: DayEnd): Promise<StockHistory>;
  /** Gives the same sums as core's `sumTotals`. */
  sumTotals<Kind extends TotalKind, Field extends Dimension<Kind>>(
    query: TotalsQuery<Kind, Field>
  ): Promise<TotalSum<Kind, Field>[]>;
}

export interface BakeryTransaction extends BakeryReader {
  /** As of the moment that the lock was acquired. */
  readonly head: BakeryHead;
  /**
   * May resolve before the write completes. If the storage refuses a value, a later call or the
   * transaction rejects with `ConstraintViolationError`.
   */
  writeCommit(commit: Commit): Promise<void>;
  /** Returns whether this call deleted the invite. */
  deleteInvite(inviteId: string): Promise<boolean>;
}

export type TransactionCallback<Result> = (transaction: BakeryTransaction) => Promise<Result>;

export interface BakeryStore {
  listBakeryIds(): Promise<string[]>;
  /** Each call of the reader sees the latest committed state. */
  getReader(bakeryId: string): BakeryReader;
  /** Every call of the reader sees the same state. It blocks no writer. */
  readConsistently<Result>(
    bakeryId: string,
    callback: (reader: BakeryReader) => Promise<Result>
  ): Promise<Result>;
  insertBakery(bakeryId: string, epoch: string, firstCommit: Commit): Promise<void>;
  /** Holds the bakery's exclusive lock. If `callback` throws, nothing is written. */
  runTransaction<Result>(bakeryId: string, callback: TransactionCallback<Result>): Promise<Result>;
  /**
   * Resolves after the bakery's next transaction in any server process, or when `signal` aborts.
   * It may also resolve when nothing has changed.
   */
  waitForCommit(bakeryId: string, signal: AbortSignal): Promise<void>;
}
