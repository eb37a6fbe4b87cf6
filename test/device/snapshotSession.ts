// The app's real session and sync engine, on an API that serves one snapshot and keeps each push.
import { ROW_KINDS } from '@loafbook/core/books/tables';
import type { Role } from '@loafbook/core/permissions';
import type { PullChange } from '@loafbook/core/sync/protocol';

import { requestTabLock } from '@/device/tabLock';
import { startSession, verifySignInCode } from '@/state/session';
import { type SessionStatus, sessionStore } from '@/state/sessionStore';
import { type Api, ApiError } from '@/sync/api';

import type { TestBakery } from '../support/testBakery';
import { TestEnvironment } from './testEnvironment';

async function rejectRequest(): Promise<never> {
  throw new ApiError('unreachable', 'The snapshot API has no response for this request');
}

function createSnapshotApi(bakery: TestBakery, role: Role, pushedRecords: unknown[]): Api {
  const { id: memberId, userId } = bakery.getMember(role);
  const books = bakery.buildVisibleBooks(role);
  const changes = ROW_KINDS.flatMap((kind) =>
    books.listRows(kind).map((row) => ({ kind, id: row.id, row }) as PullChange)
  );
  const api: Partial<Api> = {
    verifySignInCode: async () => ({
      token: 'token',
      userId,
      memberships: [{ bakeryId: bakery.id, bakeryName: 'Test bakery', memberId, role }],
    }),
    async pullChanges({ since }, signal) {
      if (!since) return { changes, cursor: 'snapshot', more: false, reset: true };
      await new Promise((resolve) => signal?.addEventListener('abort', resolve));
      return rejectRequest();
    },
    async pushRecords({ records }) {
      pushedRecords.push(...records);
      return { results: records.map(({ id }) => ({ id, status: 'accepted' })) };
    },
  };
  return new Proxy(api as Api, { get: (_api, method: keyof Api) => api[method] ?? rejectRequest });
}

/** Subscribes instead of polling, so that it works with fake timers. */
function waitForStatus(expectedStatus: SessionStatus) {
  return new Promise<void>((resolve) => {
    const unsubscribe = sessionStore.subscribe(({ status }) => {
      if (status !== expectedStatus) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Signs in as `role`. Returns the list that receives the records that the device pushes. */
export async function startSnapshotSession(bakery: TestBakery, role: Role) {
  const pushedRecords: unknown[] = [];
  const api = createSnapshotApi(bakery, role, pushedRecords);
  const environment = new TestEnvironment();
  const now = Date.parse(bakery.advanceClock());
  startSession({
    ...environment,
    secrets: environment.storage.secrets,
    hashText: async (text) => text,
    getTime: () => now,
    createApi: () => api,
    requestTabLock,
  });
  await waitForStatus('signedOut');
  await Promise.all([waitForStatus('ready'), verifySignInCode(`${role}@example.com`, '000000')]);
  return pushedRecords;
}
