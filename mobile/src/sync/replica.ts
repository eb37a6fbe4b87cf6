// One member's data on this device. Orders the writes to the queue and the cache so that a crash
// between any two of them neither loses nor doubles a record.
import type { RowChange } from '@loafbook/core/books/tables';
import { toInstant } from '@loafbook/core/calendar';
import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import { checkDataLength } from '@loafbook/core/records/dataLength';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RequestTimes } from '@loafbook/core/sync/clock';
import { Mutex } from 'async-mutex';

import type { SyncEnvironment, SyncIdentity } from './environment';
import { LocalBooks, type BooksView } from './localBooks';
import { loadQueue, openCache } from './memberStorage';
import type { Page } from './page';
import type { ReceiptSeries } from './receiptSeries';
import { calculateFingerprint, type RecordQueue } from './recordQueue';
import type { RowCache } from './rowCache';
import type { SentLog } from './sentLog';
import { ServerClock } from './serverClock';
import { buildRecord, mayExceedLimit, type Submission, type SubmitOutcome } from './submission';

/** A queue up to this length is replayed after every page. */
const SHORT_QUEUE_LENGTH = 50;

export interface ReplicaState {
  /** Null until the first snapshot is complete. */
  view: BooksView | null;
  pendingRecords: readonly RecordEnvelope[];
  /** Records that are kept in storage but can never be sent. */
  quarantinedCount: number;
  /** What to add to the device's time to get the server's. 0 while its clock is right. */
  clockOffsetMs: number;
}

export class Replica {
  readonly sentLog: SentLog;
  private readonly books: LocalBooks;
  /** Held from checking a record to applying it, so that no page changes the books in between. */
  private readonly booksMutex = new Mutex();
  /** Separate from `booksMutex`, so that a sale never waits for a checkpoint. */
  private readonly cacheMutex = new Mutex();
  private isClosed = false;
  /** The cursor of the rows on screen. */
  private seenCursor: string | undefined;
  /** The cursor to pull from. Undefined when a snapshot is needed. */
  private pullCursor: string | undefined;
  /** Saved changes that are not on screen yet. The draft still shows the records behind them. */
  private deferred = { changes: [] as RowChange[], recordCount: 0 };

  private constructor(
    private readonly environment: SyncEnvironment,
    private readonly identity: SyncIdentity,
    private readonly queue: RecordQueue,
    private readonly cache: RowCache,
    readonly clock: ServerClock,
    private readonly onChange: (state: ReplicaState) => void
  ) {
    this.sentLog = queue.sentLog;
    this.books = new LocalBooks(identity, environment.reportError, clock);
  }

  static async open(
    environment: SyncEnvironment,
    identity: SyncIdentity,
    onChange: (state: ReplicaState) => void
  ): Promise<Replica> {
    const cache = await openCache(environment, identity.memberId);
    const [queue, content, clock] = await Promise.all([
      loadQueue(environment, identity.memberId),
      cache.loadContent(),
      ServerClock.load(environment),
    ]);
    const replica = new Replica(environment, identity, queue, cache, clock, onChange);
    if (content) replica.replaceBooks(content);
    if (content?.isOutdated) replica.pullCursor = undefined;
    replica.publishState();
    return replica;
  }

  getPullCursor(): string | undefined {
    return this.pullCursor;
  }

  listPendingRecords(): readonly RecordEnvelope[] {
    return this.queue.listRecords();
  }

  isRecordSaved(recordId: string): boolean {
    return this.queue.findFingerprint(recordId) !== undefined;
  }

  submitRecord({ history, ...submission }: Submission): Promise<SubmitOutcome> {
    return this.booksMutex.runExclusive(async (): Promise<SubmitOutcome> => {
      if (this.isClosed) return { ok: false, reason: { code: 'signed_out' } };
      const result = buildRecord(submission, this.queue.getReceiptSeries(), {
        deviceId: this.identity.deviceId,
        at: toInstant(this.environment.getTime()),
        seen: this.seenCursor,
      });
      return result.ok ? this.saveRecord(result.record, result.receiptSeries, history) : result;
    });
  }

  savePage(page: Page): Promise<void> {
    return this.runCacheUpdate(async () => {
      if (page.changes.length + page.acknowledgedIds.length > 0) await this.cache.appendPage(page);
      await this.updateBooks(() => this.applyPage(page));
      await this.queue.flushRemovals();
      if (this.cache.isJournalFull() && this.deferred.recordCount === 0) {
        await this.compactCache(page.cursor);
      }
    });
  }

  saveSnapshot(snapshot: Page): Promise<void> {
    return this.runCacheUpdate(async () => {
      // The checkpoint discards the journal, whose acknowledgements must have taken effect.
      await this.queue.flushRemovals();
      await this.cache.writeCheckpoint(snapshot);
      await this.updateBooks(() => this.replaceBooks(snapshot));
      await this.queue.flushRemovals();
      await this.cache.removeUnusedGenerations();
    });
  }

  quarantineRecord(recordId: string): Promise<void> {
    return this.runCacheUpdate(async () => {
      await this.queue.quarantineRecord(recordId);
      await this.updateBooks(() => this.applyDeferredChanges());
    });
  }

  /** Replays the queue if the clock offset has changed, which can move its records to another day. */
  updateClock(request?: RequestTimes): Promise<void> {
    return this.runCacheUpdate(async () => {
      const previousOffsetMs = this.clock.getOffset();
      await this.clock.updateOffset(request);
      if (this.clock.getOffset() === previousOffsetMs) return;
      await this.updateBooks(() => this.applyDeferredChanges());
    });
  }

  /** Resolves once the writes in progress have finished. No write starts afterwards. */
  async close(): Promise<void> {
    await this.booksMutex.runExclusive(() => (this.isClosed = true));
    await this.cacheMutex.waitForUnlock();
  }

  private async saveRecord(
    record: RecordEnvelope,
    series: ReceiptSeries,
    history?: ReferencedEntries
  ): Promise<SubmitOutcome> {
    const { id } = record;
    const savedFingerprint = this.queue.findFingerprint(id);
    if (savedFingerprint !== undefined) {
      const isRepeat = savedFingerprint === calculateFingerprint(record);
      return isRepeat ? { ok: true, id } : { ok: false, reason: { code: 'id_conflict', id } };
    }
    const lengthRefusal = checkDataLength(JSON.stringify(record.data));
    if (lengthRefusal) return { ok: false, reason: lengthRefusal };
    const result = this.books.checkRecord(record, (kind) => mayExceedLimit(record, kind), history);
    if (!result.ok) return result;
    try {
      await this.queue.appendRecord(record, series);
    } catch (error) {
      this.environment.reportError(error);
      return { ok: false, reason: { code: 'storage_failed' } };
    }
    this.books.addQueuedChanges(id, result.changes, history);
    this.publishState();
    return { ok: true, id };
  }

  private acknowledgeRecords({ changes, acknowledgedIds }: Page): number {
    const rejectedIds = changes.filter(({ kind }) => kind === 'rejection').map(({ id }) => id);
    return this.queue.acknowledgeRecords(new Set(acknowledgedIds), new Set(rejectedIds));
  }

  private applyPage(page: Page): void {
    const { changes, cursor } = page;
    const acknowledgedCount = this.acknowledgeRecords(page);
    const recordCount = this.deferred.recordCount + acknowledgedCount;
    this.deferred = { changes: [...this.deferred.changes, ...changes], recordCount };
    this.pullCursor = cursor;
    // A long queue is replayed each time it has halved, so draining it takes linear time.
    const isReplayDue =
      this.queue.listRecords().length <= Math.max(recordCount, SHORT_QUEUE_LENGTH);
    if (acknowledgedCount > 0 && !isReplayDue) return;
    if (recordCount + this.deferred.changes.length > 0) this.applyDeferredChanges();
    this.seenCursor = cursor;
  }

  private applyDeferredChanges(): void {
    // Before the first snapshot there are no rows to replay the queue on.
    if (this.seenCursor === undefined) return;
    this.books.addConfirmedChanges(this.deferred.changes, this.queue.listRecords());
    this.deferred = { changes: [], recordCount: 0 };
  }

  private replaceBooks(page: Page): void {
    const { changes, cursor } = page;
    this.acknowledgeRecords(page);
    this.books.replaceConfirmedRows(changes, this.queue.listRecords());
    this.deferred = { changes: [], recordCount: 0 };
    this.pullCursor = cursor;
    this.seenCursor = cursor;
  }

  private async compactCache(cursor: string): Promise<void> {
    const changes = this.books.pruneConfirmedRows(this.clock.getTime());
    this.publishState();
    await this.cache.writeCheckpoint({ changes, acknowledgedIds: [], cursor });
    await this.cache.removeUnusedGenerations();
  }

  private runCacheUpdate(update: () => Promise<void>): Promise<void> {
    return this.cacheMutex.runExclusive(async () => {
      if (!this.isClosed) await update();
    });
  }

  private updateBooks(update: () => void): Promise<void> {
    return this.booksMutex.runExclusive(() => {
      update();
      this.publishState();
    });
  }

  private publishState(): void {
    this.onChange({
      view: this.seenCursor === undefined ? null : this.books.getView(),
      pendingRecords: this.queue.listRecords(),
      quarantinedCount: this.queue.getQuarantinedCount(),
      clockOffsetMs: this.clock.getOffset(),
    });
  }
}
