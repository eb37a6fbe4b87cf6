// Pushes queued records in order. It never dequeues an accepted record: only a pull does.
import { toInstant } from '@loafbook/core/calendar';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { ApiError, type SyncTransport } from './api';
import type { Replica } from './replica';
import type { RetryTask } from './retryLoop';

// A batch must upload within the request timeout on a 2G connection.
export const MAX_BATCH_RECORDS = 100;
export const MAX_BATCH_BYTES = 64_000;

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

/** Sending the same body again would fail in the same way. */
function isBodyRefused(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'invalid_request' || error.code === 'payload_too_large';
}

export class Sender implements RetryTask {
  /** In memory only: after a restart the records are sent again and the server deduplicates. */
  private sentRecords = new WeakSet<RecordEnvelope>();

  constructor(
    private readonly replica: Pick<Replica, 'listPendingRecords' | 'quarantineRecord'>,
    private readonly transport: SyncTransport,
    private readonly getTime: () => number
  ) {}

  async runAttempt(signal: AbortSignal): Promise<boolean> {
    const { sentRecords } = this;
    const records = selectBatch(
      this.replica.listPendingRecords().filter((record) => !sentRecords.has(record))
    );
    if (records.length === 0) return false;

    try {
      await this.pushRecords(records, signal);
    } catch (error) {
      if (!isBodyRefused(error)) throw error;
      await this.pushIndividually(records, signal);
    }
    for (const record of records) sentRecords.add(record);
    return true;
  }

  markAllUnsent(): void {
    this.sentRecords = new WeakSet();
  }

  private async pushRecords(records: RecordEnvelope[], signal: AbortSignal): Promise<void> {
    const sentAt = toInstant(this.getTime());
    const { results } = await this.transport.pushRecords({ sentAt, records }, signal);
    for (const { id, code } of results) {
      // The id belongs to another record, so no acknowledgement will come for this one.
      if (id && code === 'id_conflict') await this.replica.quarantineRecord(id);
    }
  }

  /** Quarantines each record that is refused even alone, so that it cannot block the queue. */
  private async pushIndividually(records: RecordEnvelope[], signal: AbortSignal): Promise<void> {
    for (const record of records) {
      try {
        await this.pushRecords([record], signal);
      } catch (error) {
        if (!isBodyRefused(error)) throw error;
        // If an empty push is refused too, the record is not the cause and stays queued.
        await this.pushRecords([], signal);
        await this.replica.quarantineRecord(record.id);
      }
    }
  }
}
