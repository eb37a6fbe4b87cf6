// Decides records in memory. It has no side effects, so it can be repeated.
import { requireRow } from '@loafbook/core/books/books';
import { DraftBooks } from '@loafbook/core/books/draftBooks';
import { applyChanges } from '@loafbook/core/books/memoryBooks';
import type { RowKind } from '@loafbook/core/books/tables';
import { toInstant, type Instant } from '@loafbook/core/calendar';
import { LIMITS } from '@loafbook/core/limits';
import {
  applyRecord,
  type ApplyOptions,
  type ApplyResult,
} from '@loafbook/core/records/applyRecord';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import { describeRefusal } from '@loafbook/core/records/refusal';
import { isOverHeldLimit } from '@loafbook/core/review/heldRecords';
import type { PushResult } from '@loafbook/core/sync/protocol';

import { CommitBuilder } from '../books/commitBuilder';
import type { LazyBooks } from '../books/lazyBooks';
import { getOtherDeviceSequence } from '../books/revisions';
import { ApiError } from '../http/apiError';
import type {
  BakeryHead,
  Commit,
  LogPosition,
  RecordOutcome,
  StoredRecord,
} from '../store/changeLog';
import { getRecordTime, getSeenPosition, type Push } from './incomingPush';
import type { IncomingRecord } from './incomingRecord';
import { isLateInAtomicPush } from './recovery';
import {
  createRejectedResult,
  createRejection,
  createRepeatResult,
  SERVER_FAULT_REFUSAL,
} from './rejections';

interface BatchInput {
  bakeryId: string;
  head: BakeryHead;
  books: LazyBooks;
  /** The records that have already been decided, by id. */
  outcomes: ReadonlyMap<string, RecordOutcome>;
  committedAt: Instant;
}

interface Decision {
  /** One per record, in order. */
  results: PushResult[];
  /** It has no totals. */
  commit: Commit;
  /** Unexpected exceptions from rules, by record id. */
  ruleErrors: Map<string, unknown>;
  hasTimeZoneChange: boolean;
  /** What the devices had seen when they made the records that were rejected or flagged. */
  conflictPositions: LogPosition[];
}

class PushBatch {
  readonly ruleErrors = new Map<string, unknown>();
  readonly conflictPositions: LogPosition[] = [];
  hasTimeZoneChange = false;
  private readonly books: DraftBooks;
  private readonly builder: CommitBuilder;
  private readonly newOutcomes = new Map<string, RecordOutcome>();

  constructor(private readonly input: BatchInput) {
    this.books = new DraftBooks(input.books);
    this.builder = new CommitBuilder(input.head.position, input.committedAt, input.books);
  }

  addPush(push: Push): PushResult[] {
    const member = requireRow(this.books, 'member', push.memberId);
    const results = push.records.map((incoming) => this.addRecord(push, incoming));
    // The error discards the batch, so the records stay in the device's queue.
    if (!member.active && isOverHeldLimit(this.books, member)) {
      const limit = `${LIMITS.heldRecords} records or ${LIMITS.heldDataLength} characters of data`;
      throw new ApiError('not_a_member', `A deactivated member may send at most ${limit}`);
    }
    return results;
  }

  buildCommit(): Commit {
    return this.builder.buildCommit();
  }

  private addRecord(push: Push, incoming: IncomingRecord): PushResult {
    const { id, sentId } = incoming;
    if (id === null) {
      return createRejectedResult(sentId, { code: 'invalid_record', problem: 'id: Invalid UUID' });
    }
    const outcome = this.input.outcomes.get(id) ?? this.newOutcomes.get(id);
    if (outcome) return createRepeatResult(incoming, outcome);

    const { refusal } = this.addNewRecord(push, id, incoming);
    if (refusal && push.atomic) {
      throw new ApiError('atomic_push_refused', `Record ${id}: ${describeRefusal(refusal)}`);
    }
    return refusal ? createRejectedResult(sentId, refusal) : { id: sentId, status: 'accepted' };
  }

  private addNewRecord(push: Push, id: string, incoming: IncomingRecord): StoredRecord {
    const { envelope } = incoming;
    const author = requireRow(this.books, 'member', push.memberId);
    const seen = envelope && getSeenPosition(envelope, this.input.head);
    const madeAt = getRecordTime(push, envelope, seen);
    const result: ApplyResult = incoming.refusal
      ? { ok: false, reason: incoming.refusal }
      : this.runRule(incoming.envelope, {
          author,
          at: madeAt,
          isLate: (kind, rowId) =>
            push.atomic
              ? isLateInAtomicPush(incoming.envelope, kind)
              : this.isLate(incoming.envelope, seen, kind, rowId),
        });

    const record: StoredRecord = {
      id,
      sequence: this.builder.nextSequence,
      memberId: author.id,
      deviceId: envelope?.deviceId ?? null,
      type: incoming.type,
      dataJson: incoming.dataJson,
      contentHash: incoming.contentHash,
      offline: envelope?.offline ?? false,
      override: envelope?.override ?? null,
      status: result.ok ? 'accepted' : 'rejected',
      refusal: result.ok ? null : result.reason,
      madeAt,
      receivedAt: toInstant(push.receivedAt),
    };
    const changes = result.ok ? result.changes : [createRejection(record, author, result.reason)];
    this.hasTimeZoneChange ||= changes.some(
      ({ kind, id, row }) =>
        kind === 'bakery' && row?.timeZone !== this.books.getRow(kind, id)?.timeZone
    );
    const hasConflict = !result.ok || changes.some(({ kind }) => kind === 'reviewFlag');
    if (seen && hasConflict && push.atomic === undefined) this.conflictPositions.push(seen);
    applyChanges(this.books, changes);
    this.builder.addChanges(changes, record);
    this.newOutcomes.set(id, record);
    return record;
  }

  private isLate(
    envelope: RecordEnvelope,
    seen: LogPosition | undefined,
    kind: RowKind,
    id: string
  ): boolean {
    if (envelope.offline) return true;
    if (!seen || !this.books.getRow(kind, id)) return false;
    const revision = this.builder.getRevision(kind, id);
    return getOtherDeviceSequence(revision, envelope.deviceId) > seen.sequence;
  }

  private runRule(
    envelope: RecordEnvelope,
    options: Pick<ApplyOptions, 'author' | 'at' | 'isLate'>
  ): ApplyResult {
    try {
      return applyRecord(this.books, envelope, {
        ...options,
        bakeryId: this.input.bakeryId,
        sequence: this.builder.nextSequence,
        lastStep: 'costs',
      });
    } catch (error) {
      this.ruleErrors.set(envelope.id, error);
      return { ok: false, reason: SERVER_FAULT_REFUSAL };
    }
  }
}

export function decidePushes(input: BatchInput, pushes: readonly Push[]): Decision {
  const batch = new PushBatch(input);
  const results = pushes.flatMap((push) => batch.addPush(push));
  const { ruleErrors, hasTimeZoneChange, conflictPositions } = batch;
  return { results, commit: batch.buildCommit(), ruleErrors, hasTimeZoneChange, conflictPositions };
}
