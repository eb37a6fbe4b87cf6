import type { PullChange, PushResult } from '@loafbook/core/sync/protocol';

import type { TestServer } from '../support/testServer';

/** Returns the suite's server, which exists only while its tests run. */
export type GetServer = () => TestServer;

/** Reduces each result to its refusal code, or to its status if it has none. */
export function summarizeResults(results: PushResult[]) {
  return results.map((result) => result.code ?? result.status);
}

export function listIds(changes: PullChange[], kind: PullChange['kind']) {
  return changes.filter((change) => change.kind === kind).map((change) => change.id);
}

export async function countFulfilled(promises: Promise<unknown>[]) {
  return (await Promise.allSettled(promises)).filter(({ status }) => status === 'fulfilled').length;
}
