// The session against the real server and PostgreSQL.
import { z } from 'zod';

import { getBooks, selectMember } from '@/state/books';
import { defineMemberValue, getMemberValue, updateMemberValue } from '@/state/memberValues';
import { submitRecord } from '@/state/records';
import * as session from '@/state/session';
import { sessionStore } from '@/state/sessionStore';
import { syncStore } from '@/state/syncStatus';

import { createBakery, generateEmail, inviteMember, signIn } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { updateMember } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { startTestServer, type TestServer } from '../support/testServer';
import { createServerBakery, type ServerBakery } from './serverBakery';
import { getStatus, TestApp, waitForStatus } from './testApp';
import { TestNetwork, waitUntil } from './testNetwork';

const NEW_BAKERY = { name: 'Corner Loaf', outletName: 'Kitchen' };

let server: TestServer;
let bakery: ServerBakery;
let app: TestApp;

const getStoredToken = () => app.listStoredTokens()[0];
const submitSale = (units: number) => submitRecord('sale.make', bakery.buildSale(units));

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  bakery = await createServerBakery(server);
  app = new TestApp(server);
  await app.launchApp();
});
afterEach(() => app.deactivateTab());

test('a wrong sign-in code is explained', async () => {
  const result = await session.verifySignInCode(generateEmail(), '000000');

  expect(result).toMatchObject({ code: 'invalid_code', message: expect.stringContaining('wrong') });
});

test('an account in two bakeries chooses one', async () => {
  const { email } = bakery.owner.identity;
  const { bakeryId, memberId } = await createBakery(server, { email });
  await app.signIn(email, 'needsBakery');

  await session.chooseBakery(bakeryId);
  await waitForStatus('ready');

  expect(selectMember(getBooks()).id).toBe(memberId);
});

test('a storage failure at launch can be retried', async () => {
  await app.deactivateTab();
  app = new TestApp(server);
  app.storage.failAfterWrites(0);
  await app.launchApp();
  expect(getStatus()).toBe('storageFailed');

  app.storage.allowWrites();
  session.retryNow();
  await waitForStatus('signedOut');
});

describe.each([
  ['at the first attempt', false],
  ['after a lost response', true],
])('a new account, %s', (_description, isResponseLost) => {
  let email: string;
  beforeEach(() => app.signIn((email = generateEmail()), 'needsBakery'));

  async function runAction(
    method: 'createBakery' | 'redeemInvite',
    action: () => Promise<unknown>
  ) {
    if (isResponseLost) {
      app.network.loseNextResponseOf = method;
      expect(await action()).toMatchObject({ code: 'unreachable' });
    }
    expect(await action()).toEqual({ ok: true });
    await waitForStatus('ready');
  }

  test('creates one bakery as its owner', async () => {
    await runAction('createBakery', () => session.createBakery(NEW_BAKERY));

    expect((await signIn(server, email)).memberships).toMatchObject([{ role: 'owner' }]);
  });

  test('joins a bakery by invite', async () => {
    const invite = await bakery.owner.post<{ code: string }>('/invites', { role: 'cashier' });
    await runAction('redeemInvite', () => session.redeemInvite({ code: invite.code }));

    expect(selectMember(getBooks()).role).toBe('cashier');
  });
});

describe('a cashier with four unsent sales worth ₦9,000', () => {
  let cashier: { email: string; userId: string; memberId: string };

  beforeEach(async () => {
    cashier = (await inviteMember(server, bakery.owner, 'cashier')).identity;
    await app.signIn(cashier.email);
    app.network.isReachable = false;
    for (const units of [1, 2, 3, 3]) await submitSale(units);
  });

  const getQueueLength = () =>
    sessionStore.getState().backgroundQueues[cashier.memberId]?.recordCount;

  async function expectSalesOnServer() {
    const sales = (await bakery.fetchBooks()).findRows('sale', 'userId', cashier.userId);
    expect(sales.reduce((sum, sale) => sum + sale.total, 0)).toBe(fromNaira(9000));
  }

  test('reopens the app from the cache while the server is unreachable', async () => {
    await app.relaunchApp();
    await waitUntil(() => !syncStore.getState().isOnline);

    expect(getStatus()).toBe('ready');
    expect(syncStore.getState().pendingRecords).toHaveLength(4);
    expect(bakery.countLoaves(getBooks())).toBe(41);
  });

  test('returns to sign-in on a refused token and then sends them', async () => {
    await new TestNetwork(server.url).createApi({ token: getStoredToken() }).revokeToken();
    app.network.isReachable = true;
    await waitForStatus('signedOut');
    expect(sessionStore.getState().notice).toContain('Sign in again');

    await app.relaunchApp();
    await waitUntil(() => getQueueLength() === 4);
    await app.signIn(cashier.email);
    await waitUntil(() => syncStore.getState().pendingRecords.length === 0);
    await expectSalesOnServer();
  });

  test('sends them after an offline sign-out and a relaunch, then forgets the token', async () => {
    await session.signOut();
    await app.relaunchApp();
    app.network.isReachable = true;
    await waitUntil(() => getStoredToken() === undefined && getQueueLength() === 0);

    await expectSalesOnServer();
  });

  test('keeps them apart from the next member to sign in', async () => {
    await session.signOut();
    app.network.isReachable = true;
    await app.signIn(bakery.owner.identity.email);
    expect(syncStore.getState().pendingRecords).toEqual([]);

    await waitUntil(() => getQueueLength() === 0);
    await expectSalesOnServer();
  });
});

describe('a signed-in manager', () => {
  let manager: MemberClient;

  beforeEach(async () => {
    manager = await inviteMember(server, bakery.owner, 'manager');
    await app.signIn(manager.identity.email);
  });

  test('loses the ingredients on becoming a cashier', async () => {
    await updateMember(server, manager, { role: 'cashier' });
    await waitUntil(() => selectMember(getBooks()).role === 'cashier');

    expect(getBooks().listRows('item')).toMatchObject([{ name: 'Loaf' }]);
  });

  test('loses the bakery and its cache on deactivation', async () => {
    await updateMember(server, manager, { active: false });
    await waitForStatus('needsBakery');

    expect(sessionStore.getState().notice).toContain('no longer have access');
    expect(app.storage.getNamespace(`cache-${manager.identity.memberId}`).size).toBe(0);
  });
});

describe('a signed-in owner', () => {
  beforeEach(() => app.signIn(bakery.owner.identity.email));

  test('gets a refusal in words', async () => {
    expect(await submitSale(51)).toMatchObject({
      message: expect.stringContaining('Loaf is short at Store: 51 pieces needed, 50 pieces'),
    });
  });

  test('revokes the token by signing out', async () => {
    const api = app.network.createApi({ token: getStoredToken() });
    await session.signOut();

    await waitUntil(() => getStoredToken() === undefined);
    await waitUntil(() =>
      api.listMemberships().then(
        () => false,
        ({ code }) => code === 'invalid_token'
      )
    );
  });

  test('leaves no cached rows in storage after signing out', async () => {
    await session.signOut();

    expect(app.storage.getNamespace(`cache-${bakery.owner.identity.memberId}`).size).toBe(0);
  });

  test('can still be read by unmounting screens after signing out', async () => {
    await session.signOut();

    expect(selectMember(getBooks()).role).toBe('owner');
  });

  test('saves records only in the active tab', async () => {
    await app.deactivateTab();
    expect(await submitSale(1)).toMatchObject({ ok: false });

    session.takeOverTab();
    await waitForStatus('ready');
    expect(await submitSale(1)).toMatchObject({ ok: true });
  });

  test('keeps a member value across a relaunch', async () => {
    const countValue = defineMemberValue('count', z.number(), 0);
    updateMemberValue(countValue, (count) => count + 2);
    await app.relaunchApp();

    expect(getMemberValue(countValue)).toBe(2);
  });

  test('gets the default for a member value whose schema has changed', async () => {
    updateMemberValue(defineMemberValue('note', z.number(), 0), () => 2);
    await app.relaunchApp();

    expect(getMemberValue(defineMemberValue('note', z.string(), 'none'))).toBe('none');
  });
});
