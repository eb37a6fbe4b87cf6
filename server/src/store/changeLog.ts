// The values that a commit writes: rows, records and the log that devices replay.
import type { RowChange } from '@loafbook/core/books/tables';
import type { Instant } from '@loafbook/core/calendar';
import type { RefusalReason } from '@loafbook/core/records/refusal';

/**
 * A point in one bakery's history. A database restored from a backup issues its lost sequences
 * again, but at other times, so a position is identified by both fields.
 */
export interface LogPosition {
  sequence: number;
  committedAt: Instant;
}

export const INITIAL_POSITION: LogPosition = {
  sequence: 0,
  committedAt: '1970-01-01T00:00:00.000Z',
};

export interface BakeryHead {
  /** The random key that signs the bakery's cursors. Replacing it invalidates all of them. */
  epoch: string;
  position: LogPosition;
}

/** Which devices last changed a mutable row. It never leaves the server. */
export interface Revision {
  sequence: number;
  /** Null for a change that the server made without a record. */
  deviceId: string | null;
  /** The last change by anyone but `deviceId`, or 0. */
  otherDeviceSequence: number;
}

export type StoredChange = RowChange & { revision?: Revision | null };

export interface RecordReceipt {
  id: string;
  memberId: string;
  status: 'accepted' | 'rejected';
}

/** What is needed to answer a record that is pushed again. */
export interface RecordOutcome {
  id: string;
  contentHash: string;
  refusal: RefusalReason | null;
}

export interface StoredRecord extends RecordReceipt, RecordOutcome {
  sequence: number;
  type: string;
  /** Null if the envelope was malformed. */
  deviceId: string | null;
  dataJson: string;
  offline: boolean;
  override: string | null;
  /** After clock correction. */
  madeAt: Instant;
  receivedAt: Instant;
}

/** The final row images of one or more whole records. */
export interface LogEntry {
  from: LogPosition;
  to: LogPosition;
  changes: StoredChange[];
  receipts: RecordReceipt[];
}

export interface Commit {
  /** The bakery's new head. */
  position: LogPosition;
  /** At most one change per row. */
  changes: StoredChange[];
  records: StoredRecord[];
  logEntries: LogEntry[];
}

export function isSamePosition(left: LogPosition, right: LogPosition | undefined): boolean {
  return left.sequence === right?.sequence && left.committedAt === right.committedAt;
}
