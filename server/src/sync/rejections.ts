// The results and rows of pushed records that are not applied.
import type { RowChange } from '@loafbook/core/books/tables';
import { describeRefusal, type RefusalReason } from '@loafbook/core/records/refusal';
import type { PushResult } from '@loafbook/core/sync/protocol';
import type { Member } from '@loafbook/core/team/tables';

import type { RecordOutcome, StoredRecord } from '../store/changeLog';
import type { IncomingRecord } from './incomingRecord';

/** A fault that recurs on every retry would block the device's queue, so it rejects the record. */
export const SERVER_FAULT_REFUSAL: RefusalReason = {
  code: 'invalid_record',
  problem: 'The server could not apply the record; its log has the cause',
};

export function createRejectedResult(id: string | null, refusal: RefusalReason): PushResult {
  return { id, status: 'rejected', code: refusal.code, message: describeRefusal(refusal) };
}

export function createRepeatResult(incoming: IncomingRecord, outcome: RecordOutcome): PushResult {
  if (outcome.contentHash !== incoming.contentHash) {
    return createRejectedResult(incoming.sentId, { code: 'id_conflict', id: outcome.id });
  }
  if (outcome.refusal) return createRejectedResult(incoming.sentId, outcome.refusal);
  return { id: incoming.sentId, status: 'duplicate' };
}

export function createRejection(
  record: StoredRecord,
  author: Member,
  reason: RefusalReason
): RowChange {
  const { id, type: recordType, dataJson, deviceId, sequence, madeAt: createdAt } = record;
  const content = { id, recordType, dataJson, deviceId, sequence, reason, createdAt };
  const unsettled = { dismissedByAuthor: false, outcome: null, settledAt: null, settledBy: null };
  return { kind: 'rejection', id, row: { ...content, ...unsettled, userId: author.userId } };
}
