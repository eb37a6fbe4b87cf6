import { randomBytes, randomUUID } from 'node:crypto';

import { applyChanges, MemoryBooks } from '@loafbook/core/books/memoryBooks';
import { toInstant } from '@loafbook/core/calendar';
import { createTimeOrderedId, ID_RANDOM_BYTE_COUNT } from '@loafbook/core/ids';
import { LIMITS } from '@loafbook/core/limits';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';
import type {
  PullChange,
  PullQuery,
  PullResponse,
  PushResponse,
  PushResult,
} from '@loafbook/core/sync/protocol';
import type { Clock } from '@loafbook/server/services';

import { HttpClient } from './httpClient';

export interface MemberIdentity {
  token: string;
  email: string;
  userId: string;
  bakeryId: string;
  memberId: string;
}

export type RecordOptions = Partial<Omit<RecordEnvelope, 'type' | 'data'>>;

export interface PullResult {
  pages: PullResponse[];
  changes: PullChange[];
  /** The row changes applied to empty books. */
  books: MemoryBooks;
  cursor: string;
}

/** One member on one device. A second client with the same identity is a second device. */
export class MemberClient extends HttpClient {
  readonly deviceId: string = randomUUID();

  constructor(
    baseUrl: string,
    readonly identity: MemberIdentity,
    private readonly clock: Clock = Date
  ) {
    super(baseUrl, { Authorization: `Bearer ${identity.token}`, 'X-Bakery-Id': identity.bakeryId });
  }

  createRecord<Type extends RecordType>(
    type: Type,
    data: RecordData<Type>,
    options: RecordOptions = {}
  ): RecordEnvelope {
    const now = this.clock.now();
    const id = createTimeOrderedId(now, randomBytes(ID_RANDOM_BYTE_COUNT));
    return { id, deviceId: this.deviceId, type, at: toInstant(now), data, ...options };
  }

  /** Sends one push and returns its results, rejections included. */
  async pushRecords(
    records: readonly unknown[],
    sentAt = toInstant(this.clock.now())
  ): Promise<PushResult[]> {
    return (await this.post<PushResponse>('/sync/push', { sentAt, records })).results;
  }

  /** Pushes any number of records in order, and throws if one is rejected. */
  async saveRecords(records: readonly RecordEnvelope[]): Promise<void> {
    for (let offset = 0; offset < records.length; offset += LIMITS.recordsPerPush) {
      const batch = records.slice(offset, offset + LIMITS.recordsPerPush);
      (await this.pushRecords(batch)).forEach(({ status, message }, index) => {
        if (status === 'rejected') throw new Error(`${batch[index]?.type} rejected: ${message}`);
      });
    }
  }

  /** Creates and pushes one record. Returns its id, and throws if it is rejected. */
  async saveRecord<Type extends RecordType>(
    type: Type,
    data: RecordData<Type>,
    options?: RecordOptions
  ): Promise<string> {
    const record = this.createRecord(type, data, options);
    await this.saveRecords([record]);
    return record.id;
  }

  pullPage(query: PullQuery = {}): Promise<PullResponse> {
    return this.get('/sync', query);
  }

  /** Pulls until `more` is false. Without `query.since`, the result is a snapshot. */
  async pullAll(query: PullQuery = {}): Promise<PullResult> {
    let page = await this.pullPage(query);
    const pages = [page];
    while (page.more) {
      page = await this.pullPage({ ...query, since: page.cursor });
      pages.push(page);
    }
    const changes = pages.flatMap((pulledPage) => pulledPage.changes);
    const rowChanges = changes.filter((change) => change.kind !== 'acknowledgement');
    const books = new MemoryBooks();
    applyChanges(books, rowChanges);
    return { pages, changes, books, cursor: page.cursor };
  }
}
