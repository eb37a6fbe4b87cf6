// Recovery against a server that is only a list of record ids, so that a test can restore it twice.
import { randomUUID } from 'node:crypto';

import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { ApiError, type PushRequest } from '@/sync/api';
import { loadQueue } from '@/sync/memberStorage';
import { Sender } from '@/sync/sender';

import { TestEnvironment } from './testEnvironment';

const AT = '2026-03-01T10:00:00.000Z';
const { signal } = new AbortController();

class FakeServer {
  recordIds: string[] = [];
  isRefusingRecords = false;

  async pushRecords({ records, previousRecordId }: PushRequest) {
    if (previousRecordId && !this.recordIds.includes(previousRecordId)) {
      throw new ApiError('previous_record_missing', `No record has id ${previousRecordId}`);
    }
    if (this.isRefusingRecords && records.length > 0) {
      throw new ApiError('atomic_push_refused', 'A record is refused');
    }
    this.recordIds.push(...records.map(({ id }) => id));
    return { results: records.map(({ id }) => ({ id, status: 'accepted' as const })) };
  }
}

function createRecord(id: string): RecordEnvelope {
  return { id, deviceId: 'phone', type: 'expense.add', at: AT, data: {} };
}

async function createSender(server: FakeServer, sentIds: string[]) {
  const { sentLog } = await loadQueue(new TestEnvironment(), 'member');
  await sentLog.appendRecords(sentIds.map(createRecord));
  const source = { sentLog, listPendingRecords: () => [], quarantineRecord: jest.fn() };
  return new Sender(source, server, () => Date.parse(AT));
}

test('a restore to an older backup during a recovery loses no record', async () => {
  const sentIds = [randomUUID(), randomUUID(), randomUUID()];
  const server = new FakeServer();
  const sender = await createSender(server, sentIds);
  server.recordIds = sentIds.slice(0, 2);
  server.isRefusingRecords = true;
  await sender.runAttempt(signal);
  await expect(sender.runAttempt(signal)).rejects.toMatchObject({ code: 'atomic_push_refused' });

  server.recordIds = sentIds.slice(0, 1);
  server.isRefusingRecords = false;
  let hasMore = true;
  while (hasMore) hasMore = await sender.runAttempt(signal);

  expect(server.recordIds).toEqual(sentIds);
});
