// No record, and no refusal of a whole request, can block the queue.
import { randomUUID } from 'node:crypto';

import { LIMITS } from '@loafbook/core/limits';

import { ApiError, type PushRequest } from '@/sync/api';
import { Sender } from '@/sync/sender';

import { getTestTime } from '../support/testClock';
import { ReplicaFixture } from './replicaFixture';

let fixture: ReplicaFixture;

beforeEach(async () => {
  fixture = await ReplicaFixture.create();
});

test('a record that is too large for the server is not queued', async () => {
  const sale = fixture.bakery.buildSale(fixture.loafId, 1);
  const data = { ...sale, padding: ' '.repeat(LIMITS.recordDataLength) };

  const outcome = await fixture.submitSale(1, { data });

  expect(outcome).toMatchObject({ ok: false, reason: { code: 'invalid_record' } });
  expect(fixture.state.pendingRecords).toEqual([]);
});

describe.each(['invalid_request', 'payload_too_large'] as const)('%s', (code) => {
  const saleIds: string[] = [randomUUID(), randomUUID(), randomUUID()];

  beforeEach(async () => {
    for (const id of saleIds) await fixture.submitSale(1, { id });
  });

  /** Returns the ids that the transport accepted, in order. */
  async function sendQueue(isRefused: (recordIds: string[]) => boolean) {
    const acceptedIds: string[] = [];
    async function pushRecords({ records }: PushRequest) {
      const recordIds = records.map((record) => record.id);
      if (isRefused(recordIds)) throw new ApiError(code, 'The request was refused');
      acceptedIds.push(...recordIds);
      return { results: recordIds.map((id) => ({ id, status: 'accepted' as const })) };
    }
    const sender = new Sender(
      fixture.replica,
      { pushRecords, pullChanges: jest.fn() },
      getTestTime
    );
    await sender.runAttempt(new AbortController().signal);
    return acceptedIds;
  }

  test('for a batch sends its records one at a time, in order', async () => {
    expect(await sendQueue((recordIds) => recordIds.length > 1)).toEqual(saleIds);
  });

  test('for one record quarantines it and sends the others', async () => {
    const acceptedIds = await sendQueue((recordIds) => recordIds.includes(saleIds[0]!));

    expect(acceptedIds).toEqual(saleIds.slice(1));
    expect(fixture.state.quarantinedCount).toBe(1);
  });

  test('for every request keeps all records queued', async () => {
    await expect(sendQueue(() => true)).rejects.toMatchObject({ code });

    expect(fixture.state.pendingRecords.map((record) => record.id)).toEqual(saleIds);
  });
});
