// The books on screen: the confirmed rows, with the queued records applied in a draft on top.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { DraftBooks } from '@loafbook/core/books/draftBooks';
import { applyChanges, MemoryBooks } from '@loafbook/core/books/memoryBooks';
import { ROW_KINDS, type RowChange, type RowKind } from '@loafbook/core/books/tables';
import { redactChanges } from '@loafbook/core/books/visibility';
import type { Instant } from '@loafbook/core/calendar';
import { includeEntries, type ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import { hasPermission } from '@loafbook/core/permissions';
import {
  applyRecord,
  type ApplyOptions,
  type ApplyResult,
} from '@loafbook/core/records/applyRecord';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import type { SyncIdentity } from './environment';
import { pruneRows } from './pruneRows';
import type { ServerClock } from './serverClock';

/** Above any sequence from the server, so that queued records sort after confirmed ones. */
const FIRST_PROVISIONAL_SEQUENCE = 2 ** 48;

export function isQueuedSequence(sequence: number): boolean {
  return sequence >= FIRST_PROVISIONAL_SEQUENCE;
}

/** The number for a row kind changes whenever a row of that kind may have changed. */
export type Revisions = Readonly<Partial<Record<RowKind, number>>>;

export interface BooksView {
  books: Books;
  revisions: Revisions;
}

export class LocalBooks {
  private confirmed = new MemoryBooks();
  private draft = new DraftBooks(this.confirmed);
  private draftKinds = new Set<RowKind>();
  /** By the id of the queued record that needs them for its replay. Not persisted. */
  private referencedEntries = new Map<string, ReferencedEntries>();
  private nextSequence = FIRST_PROVISIONAL_SEQUENCE;
  private view: BooksView = { books: this.draft, revisions: {} };

  constructor(
    private readonly identity: SyncIdentity,
    private readonly reportError: (error: unknown) => void,
    private readonly clock: ServerClock
  ) {}

  /** The view is the same object until a row changes. */
  getView(): BooksView {
    return this.view;
  }

  /** Runs the rules without writing. The changes are those that the member's role may see. */
  checkRecord(
    record: RecordEnvelope,
    isLate: ApplyOptions['isLate'],
    history?: ReferencedEntries
  ): ApplyResult {
    const author = requireRow(this.draft, 'member', this.identity.memberId);
    const result = applyRecord(includeEntries(this.draft, history), record, {
      bakeryId: this.identity.bakeryId,
      author,
      at: this.clock.correctTime(record.at),
      sequence: this.nextSequence,
      isLate,
      lastStep: hasPermission(author, 'readFinance') ? 'totals' : 'moves',
    });
    return result.ok ? { ok: true, changes: redactChanges(author, result.changes) } : result;
  }

  /** Applies the result of `checkRecord`, once the record is in the queue. */
  addQueuedChanges(
    recordId: string,
    changes: readonly RowChange[],
    history?: ReferencedEntries
  ): void {
    if (history) this.referencedEntries.set(recordId, history);
    this.writeToDraft(changes);
    this.updateView(changes.map((change) => change.kind));
  }

  /** Applies pulled changes, then rebuilds the draft from the records that are still queued. */
  addConfirmedChanges(changes: readonly RowChange[], queue: readonly RecordEnvelope[]): void {
    const previousDraftKinds = this.draftKinds;
    applyChanges(this.confirmed, changes);
    this.replayQueue(queue);
    const confirmedKinds = changes.map((change) => change.kind);
    this.updateView([...confirmedKinds, ...previousDraftKinds, ...this.draftKinds]);
  }

  replaceConfirmedRows(changes: readonly RowChange[], queue: readonly RecordEnvelope[]): void {
    this.confirmed = new MemoryBooks();
    applyChanges(this.confirmed, changes);
    this.replayQueue(queue);
    this.updateView(ROW_KINDS);
  }

  /** Removes the expired confirmed rows and lists the remaining ones. */
  pruneConfirmedRows(now: Instant): RowChange[] {
    this.updateView(pruneRows(this.confirmed, now));
    return ROW_KINDS.flatMap((kind) =>
      this.confirmed.listRows(kind).map((row) => ({ kind, id: row.id, row }) as RowChange)
    );
  }

  /** A record that is refused here stays queued, because only the server decides its outcome. */
  private replayQueue(queue: readonly RecordEnvelope[]): void {
    this.draft = new DraftBooks(this.confirmed);
    this.draftKinds = new Set();
    this.nextSequence = FIRST_PROVISIONAL_SEQUENCE;
    const previousEntries = this.referencedEntries;
    this.referencedEntries = new Map();
    for (const record of queue) {
      const history = previousEntries.get(record.id);
      if (history) this.referencedEntries.set(record.id, history);
      try {
        const result = this.checkRecord(record, () => true, history);
        if (result.ok) this.writeToDraft(result.changes);
      } catch (error) {
        // A defect in one rule must not keep the app from opening and sending its queue.
        this.reportError(error);
      }
    }
  }

  private writeToDraft(changes: readonly RowChange[]): void {
    applyChanges(this.draft, changes);
    for (const { kind } of changes) this.draftKinds.add(kind);
    this.nextSequence += 1;
  }

  private updateView(changedKinds: Iterable<RowKind>): void {
    const revisions = { ...this.view.revisions };
    for (const kind of new Set(changedKinds)) revisions[kind] = (revisions[kind] ?? 0) + 1;
    this.view = { books: this.draft, revisions };
  }
}
