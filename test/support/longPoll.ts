import type { MemberClient } from '../../dev/api/memberClient';
import type { TestServer } from './testServer';

/**
 * Catches up, starts a long poll that outlasts the test timeout, and resolves once the server has
 * subscribed it to commits.
 */
export async function startLongPoll({ store }: Pick<TestServer, 'store'>, client: MemberClient) {
  const { cursor } = await client.pullAll();
  const subscription = new Promise<void>((resolve) => {
    const spy = jest.spyOn(store.bakeries, 'waitForCommit').mockImplementation((...parameters) => {
      spy.mockRestore();
      resolve();
      return store.bakeries.waitForCommit(...parameters);
    });
  });
  const response = client.pullPage({ since: cursor, wait: 120 });
  // The caller may attach its own rejection handler only after further awaits.
  response.catch(() => undefined);
  await subscription;
  return { response };
}
