import { RECORD_TYPES } from '@loafbook/core/records/registry';

import type { RecordOptions } from '../../dev/api/memberClient';
import { startTestServer, type TestServer } from '../support/testServer';
import { createBaseBakery, type Actor, type BaseBakery } from './baseBakery';
import { buildExampleRecord, getRecordType } from './fullBakery';
import { findLeakedMarkers } from './markers';
import { RECORD_POLICIES } from './modules';
import { ALL_ROLES } from './policy';

const CASES = Object.entries(RECORD_POLICIES).flatMap(([exampleName, { roles }]) =>
  ALL_ROLES.map((role) => ({ exampleName, role, isAllowed: roles.includes(role) }))
);
const FORBIDDEN_OUTCOME = {
  status: 'rejected',
  code: expect.stringMatching(/^(forbidden|wrong_outlet)$/),
  writtenKinds: ['rejection'],
  leakedMarkers: [],
};

let server: TestServer;
let bakery: BaseBakery;
let ownerCursor: string | undefined;

async function pullNewRowChanges() {
  const { changes, cursor } = await bakery.owner.pullAll({ since: ownerCursor });
  ownerCursor = cursor;
  return changes.filter((change) => change.kind !== 'acknowledgement');
}

async function pushExample(author: Actor, exampleName: string, options?: RecordOptions) {
  const record = await buildExampleRecord(bakery, author, exampleName);
  await pullNewRowChanges();
  const [result] = await author.client.pushRecords([{ ...record, ...options }]);
  const writtenKinds = (await pullNewRowChanges()).map((change) => change.kind);
  return { ...result, writtenKinds, leakedMarkers: findLeakedMarkers(author.role, result) };
}

beforeAll(async () => {
  server = await startTestServer();
  bakery = await createBaseBakery(server);
});
afterAll(() => server.close());

it('has a policy in test/permissions/modules for every record type', () => {
  const policyTypes = new Set(Object.keys(RECORD_POLICIES).map(getRecordType));
  expect([...policyTypes].sort()).toEqual([...RECORD_TYPES].sort());
});

it.each(CASES.filter(({ isAllowed }) => isAllowed))(
  'accepts $exampleName from role $role',
  async ({ exampleName, role }) => {
    const { status, message } = await pushExample(bakery.actors[role], exampleName);
    expect({ status, message }).toEqual({ status: 'accepted' });
  }
);

describe.each(CASES.filter(({ isAllowed }) => !isAllowed))(
  '$exampleName from role $role',
  ({ exampleName, role }) => {
    it('is refused and leaves the books unchanged', async () => {
      expect(await pushExample(bakery.actors[role], exampleName)).toMatchObject(FORBIDDEN_OUTCOME);
    });

    it('is refused when it claims to be old, offline and overridden', async () => {
      const options = { at: '2020-01-01T00:00:00Z', offline: true, override: 'Urgent' };
      const outcome = await pushExample(bakery.actors[role], exampleName, options);
      expect(outcome).toMatchObject(FORBIDDEN_OUTCOME);
    });
  }
);
