import { randomUUID } from 'node:crypto';

import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { loadQueue } from '@/sync/memberStorage';
import { MAX_LOG_LENGTH } from '@/sync/sentLog';

import { TestEnvironment } from './testEnvironment';

function createRecord(data = ''): RecordEnvelope {
  const at = '2026-03-01T10:00:00.000Z';
  return { id: randomUUID(), deviceId: 'phone', type: 'expense.add', at, data: { note: data } };
}

/** Queues and acknowledges each record in turn, then reads the log as after a restart. */
async function logRecords(records: RecordEnvelope[], rejectedIds: string[] = []) {
  const environment = new TestEnvironment();
  const queue = await loadQueue(environment, 'member');
  for (const record of records) {
    await queue.appendRecord(record, queue.getReceiptSeries());
    queue.acknowledgeRecords(new Set([record.id]), new Set(rejectedIds));
    await queue.flushRemovals();
  }
  return (await loadQueue(environment, 'member')).sentLog.readRecords();
}

test('keeps accepted records in order', async () => {
  const records = Array.from({ length: 11 }, () => createRecord());
  expect(await logRecords(records)).toEqual(records);
});

test('omits a rejected record', async () => {
  const [rejected, accepted] = [createRecord(), createRecord()];
  expect(await logRecords([rejected, accepted], [rejected.id])).toEqual([accepted]);
});

test('omits a record that only marks an alert as read', async () => {
  expect(await logRecords([{ ...createRecord(), type: 'alert.read' }])).toEqual([]);
});

test('drops the oldest records past its length limit', async () => {
  const records = Array.from({ length: 4 }, () => createRecord('a'.repeat(MAX_LOG_LENGTH * 0.4)));
  const loggedIds = (await logRecords(records)).map(({ id }) => id);
  expect(loggedIds).toEqual(records.slice(2).map(({ id }) => id));
});
