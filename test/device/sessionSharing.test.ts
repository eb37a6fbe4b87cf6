// Two people on one device, against the real server and PostgreSQL.
import { getBooks, selectMember } from '@/state/books';
import { verifyDevicePin } from '@/state/deviceMembers';
import { MAX_PIN_ATTEMPTS } from '@/state/pinVerifier';
import { submitRecord } from '@/state/records';
import * as session from '@/state/session';
import { sessionStore } from '@/state/sessionStore';

import { inviteMember } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { updateMember } from '../support/stockedBakery';
import { startTestServer, type TestServer } from '../support/testServer';
import { createServerBakery, type ServerBakery } from './serverBakery';
import { TestApp, waitForStatus } from './testApp';
import { waitUntil } from './testNetwork';

const MANAGER_PIN = '1357';
const CASHIER_PIN = '2468';
const WRONG_PIN = '0000';

let server: TestServer;
let bakery: ServerBakery;
let app: TestApp;
let manager: MemberClient;
let cashier: MemberClient;

const findPerson = ({ identity }: MemberClient) =>
  sessionStore.getState().people.find(({ userId }) => userId === identity.userId);
const unlockAs = (member: MemberClient, pin: string) =>
  session.unlockDevice(findPerson(member)!.accountId, pin);
const getCacheSize = ({ identity }: MemberClient) =>
  app.storage.getNamespace(`cache-${identity.memberId}`).size;

async function sellOffline() {
  app.network.isReachable = false;
  await submitRecord('sale.make', bakery.buildSale(1));
}

async function reconnectAndFetchRows(kind: 'sale' | 'rejection') {
  const fetchRows = async () => (await bakery.fetchBooks()).listRows(kind);
  app.network.isReachable = true;
  await waitUntil(async () => (await fetchRows()).length > 0);
  return fetchRows();
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  bakery = await createServerBakery(server);
  manager = await inviteMember(server, bakery.owner, 'manager');
  cashier = await inviteMember(server, bakery.owner, 'cashier');
  app = new TestApp(server);
  await app.launchApp();
  await app.signIn(manager.identity.email);
  await session.setPin(MANAGER_PIN);
  await app.signIn(cashier.identity.email, 'needsPin');
  await session.setPin(CASHIER_PIN);
  await waitForStatus('ready');
});
afterEach(() => app.deactivateTab());

test("a person's queue is sent while another person uses the device", async () => {
  await sellOffline();
  await unlockAs(manager, MANAGER_PIN);
  expect(selectMember(getBooks()).role).toBe('manager');

  expect(await reconnectAndFetchRows('sale')).toMatchObject([{ userId: cashier.identity.userId }]);
});

test("a bakery's queue is sent while another bakery is open", async () => {
  await session.createBakery({ name: 'Corner Loaf', outletName: 'Kitchen' });
  const otherBakeryId = findPerson(cashier)!.membership!.bakeryId;
  await session.chooseBakery(cashier.identity.bakeryId);
  await sellOffline();
  await session.chooseBakery(otherBakeryId);

  expect(await reconnectAndFetchRows('sale')).toHaveLength(1);
});

test('too many wrong PINs sign the person out, and their queue is still sent', async () => {
  await sellOffline();
  for (let attempt = 0; attempt < MAX_PIN_ATTEMPTS; attempt += 1) {
    await app.relaunchApp();
    await unlockAs(cashier, WRONG_PIN);
  }

  expect(findPerson(cashier)).toBeUndefined();
  expect(sessionStore.getState().isLocked).toBe(true);
  expect(await reconnectAndFetchRows('sale')).toHaveLength(1);
});

test('a correct PIN resets the attempt count', async () => {
  const { memberId } = manager.identity;
  await verifyDevicePin(memberId, WRONG_PIN);
  await verifyDevicePin(memberId, MANAGER_PIN);

  expect(await verifyDevicePin(memberId, WRONG_PIN)).toMatchObject({
    remainingAttempts: MAX_PIN_ATTEMPTS - 1,
  });
});

describe('a PIN changed on another device', () => {
  const NEW_PIN = '9753';

  test('no longer unlocks the device once it has synced', async () => {
    const { accountId } = findPerson(manager)!;
    await manager.post('/auth/pin', { pin: NEW_PIN });
    await app.relaunchApp();
    await waitUntil(() => findPerson(manager) === undefined);

    expect(await session.unlockDevice(accountId, MANAGER_PIN)).toMatchObject({ ok: false });
  });

  test('signs the active person out with the reason', async () => {
    await app.deactivateTab();
    await cashier.post('/auth/pin', { pin: NEW_PIN });
    await app.launchApp();
    await waitUntil(() => sessionStore.getState().notice !== null);

    expect(findPerson(cashier)).toBeUndefined();
    expect(sessionStore.getState().notice).toContain('PIN was changed on another device');
  });

  test("does not stop the person's queue from being sent", async () => {
    await sellOffline();
    await cashier.post('/auth/pin', { pin: NEW_PIN });
    await unlockAs(manager, MANAGER_PIN);

    expect(await reconnectAndFetchRows('sale')).toHaveLength(1);
  });
});

test('changing a PIN requires the current one', async () => {
  expect(await session.setPin('9753', WRONG_PIN)).toMatchObject({ ok: false });
  expect(await session.setPin('9753', CASHIER_PIN)).toEqual({ ok: true });

  expect(await unlockAs(cashier, '9753')).toMatchObject({ ok: true });
});

test('a person who leaves before choosing a PIN is signed out', async () => {
  await app.signIn(bakery.owner.identity.email, 'needsPin');
  await app.relaunchApp();

  expect(findPerson(bakery.owner)).toBeUndefined();
});

test("a deactivated person's cache is removed and their queue reaches Review", async () => {
  await sellOffline();
  await unlockAs(manager, MANAGER_PIN);
  await updateMember(server, cashier, { active: false });

  expect(await reconnectAndFetchRows('rejection')).toMatchObject([
    { userId: cashier.identity.userId },
  ]);
  await waitUntil(() => getCacheSize(cashier) === 0);
});

test("a demoted person's cache is rebuilt while another person uses the device", async () => {
  const cache = app.storage.getNamespace(`cache-${manager.identity.memberId}`);
  await updateMember(server, manager, { role: 'cashier' });
  await waitUntil(() => ![...cache.values()].some((text) => text.includes(bakery.flourId)));
  app.network.isReachable = false;
  await unlockAs(manager, MANAGER_PIN);

  expect(getBooks().listRows('item')).toMatchObject([{ name: 'Loaf' }]);
});
