import { StoreUnavailableError } from '../store/store';
import { parseIncomingRecord } from './incomingRecord';
import type { Push } from './incomingPush';
import { PushQueue } from './pushQueue';

function createPush(memberId: string, recordCount = 1): Push {
  const records = Array(recordCount).fill(parseIncomingRecord({}));
  return { memberId, sentAt: 0, receivedAt: 0, records };
}

/** Enqueues all pushes at once. A transaction fails if `errors` lists one of its members. */
async function runQueue(pushes: Push[], errors: Record<string, Error> = {}) {
  const transactions: string[] = [];
  async function commitGroup(_bakeryId: string, group: readonly Push[]) {
    transactions.push(group.map((push) => push.memberId).join('+'));
    for (const { memberId } of group) if (errors[memberId]) throw errors[memberId];
    return group.map(() => []);
  }
  const queue = new PushQueue({
    commitGroup,
    commitPush: async (bakeryId, push) => (await commitGroup(bakeryId, [push])).flat(),
  });
  const results = await Promise.allSettled(pushes.map((push) => queue.enqueuePush('bakery', push)));
  return { transactions, statuses: results.map(({ status }) => status) };
}

it('commits the pushes that wait in one transaction', async () => {
  const { transactions } = await runQueue([createPush('a'), createPush('b'), createPush('c')]);
  expect(transactions).toEqual(['a', 'b+c']);
});

it('puts no more than 500 records in a transaction', async () => {
  const { transactions } = await runQueue(['a', 'b', 'c', 'd'].map((id) => createPush(id, 250)));
  expect(transactions).toEqual(['a', 'b+c', 'd']);
});

it('retries each push of a failed group alone', async () => {
  const pushes = [createPush('a'), createPush('b'), createPush('c')];
  expect(await runQueue(pushes, { b: new Error() })).toEqual({
    transactions: ['a', 'b+c', 'b', 'c'],
    statuses: ['fulfilled', 'rejected', 'fulfilled'],
  });
});

it('fails a whole group without retries when the store is unavailable', async () => {
  const pushes = [createPush('a'), createPush('b'), createPush('c')];
  expect(await runQueue(pushes, { b: new StoreUnavailableError() })).toEqual({
    transactions: ['a', 'b+c'],
    statuses: ['fulfilled', 'rejected', 'rejected'],
  });
});
