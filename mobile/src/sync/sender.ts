// Pushes queued records in order. It never dequeues an accepted record: only a pull does.
import { MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { ApiError, type ApiFailureCode, type SyncTransport } from './api';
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
  readonly sentLog: Pick<SentLog, 'getLastRecordId' | 'readRecords'>;
  listPendingRecords(): readonly RecordEnvelope[];
  quarantineRecord(recordId: string): Promise<void>;
}

/** Follows the discovery that the server lacks a record that it had accepted. */
interface Recovery {
  /** The sent log. The server answers those that it still has as duplicates. */
  records: RecordEnvelope[];
  /** Until this time, a refused record is retried instead of rejected. */
  deadline: number;
}

export class Sender implements RetryTask {
  /** In memory only: after a restart the records are sent again and the server deduplicates. */
  private sentRecords = new WeakSet<RecordEnvelope>();
  private recovery: Recovery | undefined;
  private isCheckDue = false;

  constructor(
    private readonly source: RecordSource,
    private readonly transport: Pick<SyncTransport, 'pushRecords'>,
    private readonly getTime: () => number
  ) {}

  async runAttempt(signal: AbortSignal): Promise<boolean> {
    const records = selectBatch(
      this.listRecords().filter((record) => !this.sentRecords.has(record))
    );
    if (records.length === 0) {
      this.recovery = undefined;
      if (!this.isCheckDue || !this.getPreviousRecordId()) return false;
    }

    try {
      await this.pushRecords(records, signal);
    } catch (error) {
      if (hasErrorCode(error, 'previous_record_missing')) await this.startRecovery();
      else if (records.length > 0 && isBatchRefused(error))
        await this.pushIndividually(records, signal);
      else throw error;
    }
    return true;
  }

  /** Makes the next attempt check that the server has the sent records, even with none to send. */
  requestCheck(): void {
    this.isCheckDue = true;
  }

  private listRecords(): RecordEnvelope[] {
    return [...(this.recovery?.records ?? []), ...this.source.listPendingRecords()];
  }

  private getPreviousRecordId(): string | undefined {
    const lastSentId = this.listRecords().findLast((record) => this.sentRecords.has(record))?.id;
    return this.recovery ? lastSentId : (lastSentId ?? this.source.sentLog.getLastRecordId());
  }

  private async startRecovery(): Promise<void> {
    const loggedRecords = await this.source.sentLog.readRecords();
    // They have happened, so they count as late whatever the restored stock and prices are.
    const records = loggedRecords.map((record) => ({ ...record, offline: true }));
    this.recovery = { records, deadline: this.getTime() + RECOVERY_RETRY_PERIOD_MS };
    this.sentRecords = new WeakSet();
  }

  private async pushRecords(records: RecordEnvelope[], signal: AbortSignal): Promise<void> {
    const time = this.getTime();
    const request = {
      sentAt: toInstant(time),
      records,
      previousRecordId: this.getPreviousRecordId(),
      atomic: this.recovery && time < this.recovery.deadline,
    };
    const { results } = await this.transport.pushRecords(request, signal);
    for (const { id, code } of results) {
      // The id belongs to another record, so no acknowledgement will come for this one.
      if (id && code === 'id_conflict') await this.source.quarantineRecord(id);
    }
    for (const record of records) this.sentRecords.add(record);
    this.isCheckDue = false;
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
    const { recovery } = this;
    if (recovery) recovery.records = recovery.records.filter((other) => other !== record);
    await this.source.quarantineRecord(record.id);
  }
}
