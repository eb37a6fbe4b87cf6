import { TABLES, type RowChange, type RowKind } from '@loafbook/core/books/tables';
import type { Instant } from '@loafbook/core/calendar';
import { addFields } from '@loafbook/core/collections';

import type {
  Commit,
  LogEntry,
  LogPosition,
  RecordReceipt,
  Revision,
  StoredChange,
  StoredRecord,
} from '../store/changeLog';
import { getOtherDeviceSequence, getRowKey, type RevisionSource } from './revisions';

/** A pull page holds whole entries, so a large commit is logged as several. */
const TARGET_CHANGES_PER_ENTRY = 500;

/** Collects the writes of one commit and assigns their sequences and revisions. */
export class CommitBuilder implements RevisionSource {
  private readonly changes = new Map<string, StoredChange>();
  private readonly records: StoredRecord[] = [];
  private readonly logEntries: LogEntry[] = [];
  private readonly entryChanges = new Map<string, StoredChange>();
  private entryReceipts: RecordReceipt[] = [];
  private loggedPosition: LogPosition;
  private sequence: number;

  constructor(
    headPosition: LogPosition,
    private readonly committedAt: Instant,
    private readonly storedRevisions?: RevisionSource
  ) {
    this.loggedPosition = headPosition;
    this.sequence = headPosition.sequence;
  }

  get nextSequence(): number {
    return this.sequence + 1;
  }

  getRevision(kind: RowKind, id: string): Revision | undefined {
    const change = this.changes.get(getRowKey(kind, id));
    return change?.revision ?? this.storedRevisions?.getRevision(kind, id);
  }

  /** Adds `changes` under the next sequence. Without a `record`, they are the server's own. */
  addChanges(changes: readonly RowChange[], record?: StoredRecord): void {
    this.sequence = this.nextSequence;
    for (const change of changes) {
      const key = getRowKey(change.kind, change.id);
      const storedChange = this.addRevision(change, record?.deviceId ?? null);
      this.changes.set(key, storedChange);
      this.entryChanges.set(key, storedChange);
    }
    if (record) {
      this.records.push(record);
      this.entryReceipts.push({ id: record.id, memberId: record.memberId, status: record.status });
    }
    if (this.entryChanges.size >= TARGET_CHANGES_PER_ENTRY) this.flushEntry();
  }

  buildCommit(): Commit {
    if (this.sequence > this.loggedPosition.sequence) this.flushEntry();
    const { loggedPosition: position, records, logEntries } = this;
    return { position, changes: [...this.changes.values()], records, logEntries };
  }

  private addRevision(change: RowChange, deviceId: string | null): StoredChange {
    if (TABLES[change.kind].isAppendOnly) return change;
    const previousRevision = this.getRevision(change.kind, change.id);
    const otherDeviceSequence = getOtherDeviceSequence(previousRevision, deviceId);
    const revision = { sequence: this.sequence, deviceId, otherDeviceSequence };
    return addFields(change, { revision });
  }

  private flushEntry(): void {
    const to = { sequence: this.sequence, committedAt: this.committedAt };
    const changes = [...this.entryChanges.values()];
    this.logEntries.push({ from: this.loggedPosition, to, changes, receipts: this.entryReceipts });
    this.loggedPosition = to;
    this.entryChanges.clear();
    this.entryReceipts = [];
  }
}
