// Pushes queued records in order. It never dequeues an accepted record: only a pull does.
import { MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { ApiError, type ApiFailureCode, type PushRequest, type SyncTransport } from './api';
import { findLostRecords } from './findLostRecords';
import type { RetryTask } from './retryLoop';
import type { SentLog } from './sentLog';

// A batch must upload within the request timeout on a 2G connection.
export const MAX_BATCH_RECORDS = 100;
export const MAX_BATCH_BYTES = 64_000;

/** After a restore, a record may depend on one that another device has yet to send again. */
export const RECOVERY_RETRY_PERIOD_MS = 30 * MINUTE_MS;

/** Takes the longest prefix within both limits, and at least one record. */
export function selectBatch(records: readonly RecordEnvelope[]): RecordEnvelope[] {
  const batch: RecordEnvelope[] = [];
  let byteCount = 0;
  for (const record of records.slice(0, MAX_BATCH_RECORDS)) {
    byteCount += new TextEncoder().encode(JSON.stringify(record)).length;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}

function hasErrorCode(error: unknown, ...codes: ApiFailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Sending the same body again would fail in the same way. */
function isBodyRefused(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_request', 'payload_too_large');
}

/** One record may be the cause, so the others may succeed without it. */
function isBatchRefused(error: unknown): boolean {
  return isBodyRefused(error) || hasErrorCode(error, 'atomic_push_refused');
}

export interface RecordSource {
  readonly sentLog: SentLog;
  listPendingRecords(): readonly RecordEnvelope[];
  quarantineRecord(recordId: string): Promise<void>;
}

/**
 * `checking`: the server has yet to confirm that it holds the sent log. `resending`: it was restored
 * from a backup. `waiting`: it refuses the next record until another device has sent its own.
 */
export type RecoveryStatus = 'checking' | 'resending' | 'waiting' | null;

export class Sender implements RetryTask {
  /** In memory only: after a restart the records are sent again and the server deduplicates. */
  private sentRecords = new WeakSet<RecordEnvelope>();
  /** During a recovery, the part of the sent log that the server lacks. */
  private lostRecords: RecordEnvelope[] | undefined;
  /** The record before `lostRecords`. A push names it, so that a second restore is noticed. */
  private lastRestoredRecordId: string | undefined;
  /** True at first, because the app may have closed between a snapshot and its check. */
  private isCheckDue = true;
  private isWaiting = false;

  constructor(
    private readonly source: RecordSource,
    private readonly transport: Pick<SyncTransport, 'pushRecords'>,
    private readonly getTime: () => number
  ) {}

  async runAttempt(signal: AbortSignal): Promise<boolean> {
    try {
      return await this.sendNextBatch(signal);
    } catch (error) {
      this.isWaiting = hasErrorCode(error, 'atomic_push_refused');
      if (!hasErrorCode(error, 'previous_record_missing')) throw error;
      await this.startRecovery();
      return true;
    }
  }

  /** Makes the next attempt check that the server has the sent records, even with none to send. */
  requestCheck(): void {
    this.isCheckDue = true;
  }

  getRecoveryStatus(): RecoveryStatus {
    if (this.isRecovering()) return this.isWaiting ? 'waiting' : 'resending';
    return this.isCheckDue && this.getPreviousRecordId() ? 'checking' : null;
  }

  private async sendNextBatch(signal: AbortSignal): Promise<boolean> {
    if (this.isRecovering() && !this.lostRecords) await this.loadLostRecords(signal);
    const unsentRecords = this.listRecords().filter((record) => !this.sentRecords.has(record));
    // A full batch behind a refused record would be uploaded again with every retry.
    const records = this.isWaiting ? unsentRecords.slice(0, 1) : selectBatch(unsentRecords);
    if (records.length === 0 && this.getRecoveryStatus() !== 'checking') {
      if (this.isRecovering()) await this.finishRecovery();
      return false;
    }

    try {
      await this.pushRecords(records, signal);
    } catch (error) {
      if (records.length === 0 || !isBatchRefused(error)) throw error;
      await this.pushIndividually(records, signal);
    }
    return true;
  }

  private async loadLostRecords(signal: AbortSignal): Promise<void> {
    const loggedRecords = await this.source.sentLog.readRecords();
    this.lostRecords = await findLostRecords(loggedRecords, (id) => this.isOnServer(id, signal));
    const restoredCount = loggedRecords.length - this.lostRecords.length;
    this.lastRestoredRecordId = loggedRecords[restoredCount - 1]?.id;
  }

  private listRecords(): RecordEnvelope[] {
    return [...(this.lostRecords ?? []), ...this.source.listPendingRecords()];
  }

  private getPreviousRecordId(): string | undefined {
    const lastSentId = this.listRecords().findLast((record) => this.sentRecords.has(record))?.id;
    if (lastSentId) return lastSentId;
    return this.isRecovering() ? this.lastRestoredRecordId : this.source.sentLog.getLastRecordId();
  }

  private isRecovering(): boolean {
    return this.source.sentLog.getRecoveryStartTime() !== undefined;
  }

  private async startRecovery(): Promise<void> {
    await this.source.sentLog.saveRecoveryStartTime(this.getTime());
    this.lostRecords = undefined;
    this.sentRecords = new WeakSet();
    this.isCheckDue = false;
  }

  private async finishRecovery(): Promise<void> {
    await this.source.sentLog.saveRecoveryStartTime(undefined);
    this.lostRecords = undefined;
  }

  private async isOnServer(previousRecordId: string, signal: AbortSignal): Promise<boolean> {
    const request = { sentAt: toInstant(this.getTime()), records: [], previousRecordId };
    try {
      await this.transport.pushRecords(request, signal);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'previous_record_missing')) return false;
      throw error;
    }
  }

  private buildRequest(records: RecordEnvelope[]): PushRequest {
    const time = this.getTime();
    const request = {
      sentAt: toInstant(time),
      records,
      previousRecordId: this.getPreviousRecordId(),
    };
    const startTime = this.source.sentLog.getRecoveryStartTime();
    if (startTime === undefined) return request;
    // The absolute value ends the period if the device's clock is set back.
    if (Math.abs(time - startTime) < RECOVERY_RETRY_PERIOD_MS) return { ...request, atomic: true };
    // The records have happened, so they now count as late whatever the restored balances are.
    const lateRecords = records.map((record) => ({ ...record, offline: true }));
    return { ...request, records: lateRecords, atomic: false };
  }

  private async pushRecords(records: RecordEnvelope[], signal: AbortSignal): Promise<void> {
    const { results } = await this.transport.pushRecords(this.buildRequest(records), signal);
    for (const { id, code } of results) {
      // The id belongs to another record, so no acknowledgement will come for this one.
      if (id && code === 'id_conflict') await this.source.quarantineRecord(id);
    }
    for (const record of records) this.sentRecords.add(record);
    this.isCheckDue = false;
    this.isWaiting = false;
  }

  /** Quarantines each record whose body is refused even alone, so that it cannot block the queue. */
  private async pushIndividually(records: RecordEnvelope[], signal: AbortSignal): Promise<void> {
    for (const record of records) {
      try {
        await this.pushRecords([record], signal);
      } catch (error) {
        if (!isBodyRefused(error)) throw error;
        // If an empty push is refused too, the record is not the cause and stays queued.
        await this.pushRecords([], signal);
        await this.quarantineRecord(record);
      }
    }
  }

  private async quarantineRecord(record: RecordEnvelope): Promise<void> {
    this.lostRecords = this.lostRecords?.filter((other) => other !== record);
    await this.source.quarantineRecord(record.id);
  }
}
