// Approvals on a device that the Owner shares with a cashier, while the server is unreachable.
import { randomUUID } from 'node:crypto';

import { hashText } from '@loafbook/server/hashText';

import { obtainApproval } from '@/features/override/obtainApproval';
import { getBooks } from '@/state/books';
import { submitRecord } from '@/state/records';
import * as session from '@/state/session';
import { sessionStore, type SessionStatus } from '@/state/sessionStore';

import { inviteMember, requestSignInCode } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { startTestServer, type TestServer } from '../support/testServer';
import { createServerBakery, type ServerBakery } from './serverBakery';
import { TestEnvironment } from './testEnvironment';
import { TestNetwork, waitUntil } from './testNetwork';

const OWNER_PIN = '4821';
const CASHIER_PIN = '9034';
const REASON = 'Tray not entered yet';

let server: TestServer;
let bakery: ServerBakery;
let network: TestNetwork;
let releaseTabLock: () => void;

function waitForStatus(...statuses: SessionStatus[]) {
  return waitUntil(() => statuses.includes(sessionStore.getState().status));
}

async function addPerson({ identity: { email } }: MemberClient, pin: string) {
  await session.verifySignInCode(email, await requestSignInCode(server, email));
  await waitForStatus('ready', 'needsPin');
  await session.setPin(pin);
  await waitForStatus('ready');
}

async function approveSale(pin: string) {
  const approver = getBooks().getRow('member', bakery.owner.identity.memberId)!;
  const record = {
    id: randomUUID(),
    type: 'sale.make',
    data: bakery.buildSale(51),
    override: REASON,
  };
  return { record, result: await obtainApproval(approver, pin, record) };
}

beforeAll(async () => {
  server = await startTestServer();
  network = new TestNetwork(server.url);
  bakery = await createServerBakery(server);
  const environment = new TestEnvironment();
  session.startSession({
    ...environment,
    createApi: network.createApi,
    secrets: environment.storage.secrets,
    hashText: async (text) => hashText(text),
    requestTabLock(onChange) {
      releaseTabLock = () => onChange(false);
      onChange(true);
      return { takeOver: jest.fn() };
    },
  });
  await waitForStatus('signedOut');
  await addPerson(bakery.owner, OWNER_PIN);
  await addPerson(await inviteMember(server, bakery.owner, 'cashier'), CASHIER_PIN);
});
beforeEach(() => {
  network.isReachable = false;
});
afterAll(async () => {
  releaseTabLock();
  await waitForStatus('otherTabActive');
  await server.close();
});

test("the cashier's own PIN does not approve", async () => {
  expect((await approveSale(CASHIER_PIN)).result).toMatchObject({ ok: false, canRetry: true });
});

test("the server later accepts an approval that the Owner's session signed", async () => {
  const { record, result } = await approveSale(OWNER_PIN);
  const approval = result.ok ? result.approval : null;
  await submitRecord('sale.make', record.data, { id: record.id, override: REASON, approval });
  network.isReachable = true;
  session.retryNow();

  await waitUntil(async () => (await bakery.fetchBooks()).getRow('sale', record.id));
  const flags = (await bakery.fetchBooks()).listRows('reviewFlag');
  const approvedBy = bakery.owner.identity.userId;
  expect(flags.map(({ reason }) => reason)).toContainEqual({
    code: 'override',
    reason: REASON,
    approvedBy,
  });
});
