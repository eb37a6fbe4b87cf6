import type { PullQuery, PullResponse } from '@loafbook/core/sync/protocol';

import { MAX_BACKLOG, Puller } from '@/sync/puller';

import { fromNaira, fromUnits } from '../support/testBakery';
import { ReplicaFixture } from './replicaFixture';

const pullChanges = jest.fn<Promise<PullResponse>, [PullQuery]>();
let fixture: ReplicaFixture;
let puller: Puller;

beforeEach(async () => {
  fixture = await ReplicaFixture.create();
  const listener = { onPageSaved() {}, onSnapshotProgress() {}, onSnapshotSaved() {} };
  puller = new Puller(fixture.replica, { pullChanges, pushRecords: jest.fn() }, listener);
});

const runAttempt = () => puller.runAttempt(new AbortController().signal);

/** Answers the next pull with `response` and returns its query. */
async function respondToPull(response: Partial<PullResponse> = {}) {
  pullChanges.mockResolvedValueOnce({ changes: [], cursor: 'next', more: false, ...response });
  await runAttempt();
  return pullChanges.mock.lastCall![0];
}

async function failPull() {
  pullChanges.mockRejectedValueOnce(new Error('unreachable'));
  await expect(runAttempt()).rejects.toThrow('unreachable');
}

test('only a pull that follows a final page is a long poll', async () => {
  const queries = [
    await respondToPull({ more: true }),
    await respondToPull(),
    await respondToPull(),
  ];

  expect(queries.map(({ wait }) => wait !== undefined)).toEqual([false, false, true]);
});

test('the pull after a failure does not wait', async () => {
  await respondToPull();
  await failPull();

  expect((await respondToPull()).wait).toBeUndefined();
});

test('a large backlog starts a snapshot', async () => {
  await respondToPull({ more: true, backlog: MAX_BACKLOG + 1 });

  expect((await respondToPull({ reset: true, more: true })).since).toBeUndefined();
});

test('a snapshot replaces the books only with its last page', async () => {
  fixture.bakery.receiveStock(fixture.loafId, fromUnits(10), fromNaira(600));

  await respondToPull({ reset: true, more: true, changes: fixture.buildSnapshot().changes });
  expect(fixture.getLoafCount()).toBe(50);

  await respondToPull();
  expect(fixture.getLoafCount()).toBe(60);
});

test('a snapshot resumes from its last page after a network failure', async () => {
  await respondToPull({ reset: true, more: true, cursor: 'page-2' });
  await failPull();

  expect((await respondToPull({ more: true })).since).toBe('page-2');
});

test('a snapshot starts again if the queue gained its first record during the request', async () => {
  pullChanges.mockImplementationOnce(async () => {
    await fixture.submitSale(3);
    fixture.acceptRecords();
    return { ...fixture.buildSnapshot(), reset: true, more: false };
  });
  await runAttempt();

  expect(fixture.getLoafCount()).toBe(47);
  const oldestQueuedId = fixture.state.pendingRecords[0]!.id;
  expect(await respondToPull({ reset: true, more: true })).toEqual({ oldestQueuedId });
});
