// A member's latest accepted records, kept for a server that is restored from an older backup.
import { sumBy } from '@loafbook/core/arithmetic';
import { recordEnvelopeSchema, type RecordEnvelope } from '@loafbook/core/records/envelope';
import { z } from 'zod';

import type { StoredValues } from './storedValues';

const KEY_PREFIX = 'sent/';
const INDEX_DIGITS = 12;
/** In characters of JSON: about 3,000 sales. */
export const MAX_LOG_LENGTH = 2_000_000;

const recordsSchema = z.array(recordEnvelopeSchema);

/** Describes one stored list of records. Its key holds all of this, so loading reads no value. */
interface Chunk {
  index: number;
  length: number;
  lastRecordId: string;
}

function getChunkKey({ index, length, lastRecordId }: Chunk): string {
  return `${KEY_PREFIX}${String(index).padStart(INDEX_DIGITS, '0')}/${length}/${lastRecordId}`;
}

function parseChunkKey(key: string): Chunk {
  const [, index, length, lastRecordId = ''] = key.split('/');
  return { index: Number(index), length: Number(length), lastRecordId };
}

export class SentLog {
  private constructor(
    private readonly values: StoredValues,
    private readonly chunks: Chunk[]
  ) {}

  static async load(values: StoredValues): Promise<SentLog> {
    return new SentLog(values, (await values.listKeys(KEY_PREFIX)).map(parseChunkKey));
  }

  getLastRecordId(): string | undefined {
    return this.chunks.at(-1)?.lastRecordId;
  }

  /** Oldest first. After a crash, a record may be listed twice. */
  async readRecords(): Promise<RecordEnvelope[]> {
    const recordLists = await Promise.all(
      this.chunks.map((chunk) => this.values.readValue(getChunkKey(chunk), recordsSchema))
    );
    return recordLists.flatMap((records) => records ?? []);
  }

  async appendRecords(records: readonly RecordEnvelope[]): Promise<void> {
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
