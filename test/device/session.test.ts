// The session against the real server and PostgreSQL.
import { hashText } from '@loafbook/server/hashText';
import { z } from 'zod';

import { getBooks, selectMember } from '@/state/books';
import { defineMemberValue, getMemberValue, updateMemberValue } from '@/state/memberValues';
import { submitRecord } from '@/state/records';
import * as session from '@/state/session';
import { sessionStore, type SessionStatus } from '@/state/sessionStore';
import { syncStore } from '@/state/syncStatus';

import { createBakery, generateEmail, inviteMember, signIn } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { updateMember } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { startTestServer, type TestServer } from '../support/testServer';
import { createServerBakery, type ServerBakery } from './serverBakery';
import { TestEnvironment } from './testEnvironment';
import { TestNetwork, waitUntil } from './testNetwork';

const NEW_BAKERY = { name: 'Corner Loaf', outletName: 'Kitchen' };

let server: TestServer;
let bakery: ServerBakery;
let environment: TestEnvironment;
let network: TestNetwork;
let setTabActive: (isActive: boolean) => void;

const getStatus = () => sessionStore.getState().status;
const waitForStatus = (status: SessionStatus) => waitUntil(() => getStatus() === status);
const getStoredToken = () =>
  JSON.parse([...environment.storage.getNamespace('secrets').values()][0] ?? '{}').token;
const submitSale = (units: number) => submitRecord('sale.make', bakery.buildSale(units));

async function launchApp() {
  session.startSession({
    ...environment,
    secrets: environment.storage.secrets,
    hashText: async (text) => hashText(text),
    createApi: network.createApi,
    requestTabLock(onChange) {
      setTabActive = onChange;
      onChange(true);
      return { takeOver: () => onChange(true) };
    },
  });
  await waitUntil(() => getStatus() !== 'starting');
}

/** Losing the tab lock stops the engine, as closing the app does. */
async function deactivateTab() {
  setTabActive(false);
  await waitForStatus('otherTabActive');
}

async function relaunchApp() {
  await deactivateTab();
  await launchApp();
}

async function signInAs(email: string, expectedStatus: SessionStatus = 'ready') {
  await session.requestSignInCode(email);
  await session.verifySignInCode(email, server.mailCatcher.findSignInCode(email)!);
  await waitForStatus(expectedStatus);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  bakery = await createServerBakery(server);
  environment = new TestEnvironment();
  network = new TestNetwork(server.url);
  await launchApp();
});
afterEach(deactivateTab);

test('a wrong sign-in code is explained', async () => {
  const result = await session.verifySignInCode(generateEmail(), '000000');

  expect(result).toMatchObject({ code: 'invalid_code', message: expect.stringContaining('wrong') });
});

test('an account in two bakeries chooses one', async () => {
  const { email } = bakery.owner.identity;
  const { bakeryId, memberId } = await createBakery(server, { email });
  await signInAs(email, 'needsBakery');

  await session.chooseBakery(bakeryId);
  await waitForStatus('ready');

  expect(selectMember(getBooks()).id).toBe(memberId);
});

test('a storage failure at launch can be retried', async () => {
  await deactivateTab();
  environment = new TestEnvironment();
  environment.storage.failAfterWrites(0);
  await launchApp();
  expect(getStatus()).toBe('storageFailed');

  environment.storage.allowWrites();
  session.retryNow();
  await waitForStatus('signedOut');
});

describe.each([
  ['at the first attempt', false],
  ['after a lost response', true],
])('a new account, %s', (_description, isResponseLost) => {
  let email: string;
  beforeEach(() => signInAs((email = generateEmail()), 'needsBakery'));

  async function runAction(
    method: 'createBakery' | 'redeemInvite',
    action: () => Promise<unknown>
  ) {
    if (isResponseLost) {
      network.loseNextResponseOf = method;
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
    await signInAs(cashier.email);
    network.isReachable = false;
    for (const units of [1, 2, 3, 3]) await submitSale(units);
  });

  async function expectSalesToArriveAfterSignIn() {
    await signInAs(cashier.email);
    await waitUntil(() => syncStore.getState().pendingRecords.length === 0);
    const sales = (await bakery.fetchBooks()).findRows('sale', 'userId', cashier.userId);
    expect(sales.reduce((sum, sale) => sum + sale.total, 0)).toBe(fromNaira(9000));
  }

  test('reopens the app from the cache while the server is unreachable', async () => {
    await relaunchApp();
    await waitUntil(() => !syncStore.getState().isOnline);

    expect(getStatus()).toBe('ready');
    expect(syncStore.getState().pendingRecords).toHaveLength(4);
    expect(bakery.countLoaves(getBooks())).toBe(41);
  });

  test('returns to sign-in on a refused token and then sends them', async () => {
    await new TestNetwork(server.url).createApi({ token: getStoredToken() }).revokeToken();
    network.isReachable = true;
    await waitForStatus('signedOut');
    expect(sessionStore.getState().notice).toContain('Sign in again');

    await relaunchApp();
    await expectSalesToArriveAfterSignIn();
  });

  test('keeps them apart from the next member to sign in', async () => {
    await session.signOut();
    network.isReachable = true;
    await signInAs(bakery.owner.identity.email);
    expect(syncStore.getState().pendingRecords).toEqual([]);

    await session.signOut();
    await expectSalesToArriveAfterSignIn();
  });
});

describe('a signed-in manager', () => {
  let manager: MemberClient;

  beforeEach(async () => {
    manager = await inviteMember(server, bakery.owner, 'manager');
    await signInAs(manager.identity.email);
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
    expect(environment.storage.getNamespace(`cache-${manager.identity.memberId}`).size).toBe(0);
  });
});

describe('a signed-in owner', () => {
  beforeEach(() => signInAs(bakery.owner.identity.email));

  test('gets a refusal in words', async () => {
    expect(await submitSale(51)).toMatchObject({
      message: expect.stringContaining('Loaf is short at Store: 51 pieces needed, 50 pieces'),
    });
  });

  test('revokes the token by signing out', async () => {
    const api = network.createApi({ token: getStoredToken() });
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

    expect(environment.storage.getNamespace(`cache-${bakery.owner.identity.memberId}`).size).toBe(
      0
    );
  });

  test('can still be read by unmounting screens after signing out', async () => {
    await session.signOut();

    expect(selectMember(getBooks()).role).toBe('owner');
  });

  test('saves records only in the active tab', async () => {
    await deactivateTab();
    expect(await submitSale(1)).toMatchObject({ ok: false });

    session.takeOverTab();
    await waitForStatus('ready');
    expect(await submitSale(1)).toMatchObject({ ok: true });
  });

  test('keeps a member value across a relaunch', async () => {
    const countValue = defineMemberValue('count', z.number(), 0);
    updateMemberValue(countValue, (count) => count + 2);
    await relaunchApp();

    expect(getMemberValue(countValue)).toBe(2);
  });

  test('gets the default for a member value whose schema has changed', async () => {
    updateMemberValue(defineMemberValue('note', z.number(), 0), () => 2);
    await relaunchApp();

    expect(getMemberValue(defineMemberValue('note', z.string(), 'none'))).toBe('none');
  });
});
