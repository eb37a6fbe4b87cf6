// A member's latest accepted records, kept for a server that is restored from an older backup.
import { sumBy } from '@loafbook/core/arithmetic';
import { recordEnvelopeSchema, type RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RecordType } from '@loafbook/core/records/registry';
import { z } from 'zod';

import { formatKeyIndex, type StoredValues } from './storedValues';

const KEY_PREFIX = 'sent/';
const RECOVERY_KEY = 'recoveryStartTime';
/** In characters of JSON: about 3,000 sales. */
export const MAX_LOG_LENGTH = 2_000_000;

/** These change no figure, and name rows that may never return, so they would only block recovery. */
const UNLOGGED_TYPES: readonly string[] = [
  'alert.read',
  'review.settle',
  'review.dismiss',
] satisfies RecordType[];

const recordsSchema = z.array(recordEnvelopeSchema);

/** Describes one stored list of records. Its key holds all of this, so loading reads no value. */
interface Chunk {
  index: number;
  length: number;
  lastRecordId: string;
}

function getChunkKey({ index, length, lastRecordId }: Chunk): string {
  return `${KEY_PREFIX}${formatKeyIndex(index)}/${length}/${lastRecordId}`;
}

function parseChunkKey(key: string): Chunk {
  const [, index, length, lastRecordId = ''] = key.split('/');
  return { index: Number(index), length: Number(length), lastRecordId };
}

export class SentLog {
  private constructor(
    private readonly values: StoredValues,
    private readonly chunks: Chunk[],
    private recoveryStartTime: number | undefined
  ) {}

  static async load(values: StoredValues): Promise<SentLog> {
    const chunks = (await values.listKeys(KEY_PREFIX)).map(parseChunkKey);
    return new SentLog(values, chunks, await values.readValue(RECOVERY_KEY, z.number()));
  }

  /** Returns when the device learned of a restore, or undefined if it has since sent everything. */
  getRecoveryStartTime(): number | undefined {
    return this.recoveryStartTime;
  }

  async saveRecoveryStartTime(time: number | undefined): Promise<void> {
    if (time === undefined) await this.values.removeValues([RECOVERY_KEY]);
    else await this.values.writeValue(RECOVERY_KEY, time);
    this.recoveryStartTime = time;
  }

  getLastRecordId(): string | undefined {
    return this.chunks.at(-1)?.lastRecordId;
  }

  /** Oldest first. A record that was stored twice after a crash is listed once. */
  async readRecords(): Promise<RecordEnvelope[]> {
    const recordLists = await Promise.all(
      this.chunks.map((chunk) => this.values.readValue(getChunkKey(chunk), recordsSchema))
    );
    const records = recordLists.flatMap((recordList) => recordList ?? []);
    return [...new Map(records.map((record) => [record.id, record])).values()];
  }

  async appendRecords(acceptedRecords: readonly RecordEnvelope[]): Promise<void> {
    const records = acceptedRecords.filter(({ type }) => !UNLOGGED_TYPES.includes(type));
    const lastRecordId = records.at(-1)?.id;
    if (!lastRecordId) return;
    const index = (this.chunks.at(-1)?.index ?? 0) + 1;
    const chunk = { index, length: JSON.stringify(records).length, lastRecordId };
    await this.values.writeValue(getChunkKey(chunk), records);
    this.chunks.push(chunk);
    await this.removeOldestChunks();
  }

  /** The newest chunk stays, whatever its length. */
  private async removeOldestChunks(): Promise<void> {
    let totalLength = sumBy(this.chunks, ({ length }) => length);
    const expiredChunks: Chunk[] = [];
    for (const chunk of this.chunks.slice(0, -1)) {
      if (totalLength <= MAX_LOG_LENGTH) break;
      totalLength -= chunk.length;
      expiredChunks.push(chunk);
    }
    await this.values.removeValues(expiredChunks.map(getChunkKey));
    this.chunks.splice(0, expiredChunks.length);
  }
}
