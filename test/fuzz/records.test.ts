// Pushes damaged copies of the valid example of every record type.
import { RECORD_DEFINITIONS, type RecordType } from '@loafbook/core/records/registry';
import { rebuildCaches } from '@loafbook/server/reports/rebuildCaches';
import fc from 'fast-check';
import { z } from 'zod';

import { createBaseBakery, type BaseBakery } from '../permissions/baseBakery';
import { buildExampleRecord, getRecordType } from '../permissions/fullBakery';
import { MODULE_POLICIES } from '../permissions/modules';
import { listKnownIds, startFuzzServer, type FuzzServer } from './fuzzServer';
import { applyMutation, mutation, scaleRuns } from './junk';

const EXAMPLES_BY_MODULE = MODULE_POLICIES.flatMap(({ records }) =>
  records ? [[Object.keys(records)[0], records] as const] : []
);
const PUSH_SIZE = 20;

const pushVariations = fc.array(fc.record({ change: mutation, offline: fc.boolean() }), {
  minLength: PUSH_SIZE,
  maxLength: PUSH_SIZE,
});

let server: FuzzServer;

/** Has every field of the type, so that mutations also reach those that an example omits. */
function createBlankData(type: RecordType) {
  const options = { io: 'input', unrepresentable: 'any' } as const;
  const { properties = {} } = z.toJSONSchema(RECORD_DEFINITIONS[type].schema, options);
  return Object.fromEntries(Object.keys(properties).map((name) => [name, undefined]));
}

beforeAll(async () => {
  server = await startFuzzServer();
});
afterAll(() => server.close());

describe.each(EXAMPLES_BY_MODULE)('the records of the module of %s', (_name, policies) => {
  const examples = new Map<string, object>();
  let bakery: BaseBakery;

  // An accepted mutation could leave the bakery unable to build a later example.
  beforeAll(async () => {
    bakery = await createBaseBakery(server);
    for (const [exampleName, { buildData }] of Object.entries(policies)) {
      examples.set(exampleName, await buildData(bakery, bakery.actors.owner));
    }
  });

  it.each(Object.keys(policies))('decides a damaged %s without a fault', async (exampleName) => {
    const type = getRecordType(exampleName);
    const example = { ...createBlankData(type), ...examples.get(exampleName) };

    const property = fc.asyncProperty(pushVariations, async (variations) => {
      const records = variations.map(({ change, offline }) => ({
        ...bakery.owner.createRecord(type, example as never, { offline }),
        data: applyMutation(example, change, listKnownIds(bakery)),
      }));
      expect(await bakery.owner.pushRecords(records)).toHaveLength(records.length);
      expect(server.takeLoggedErrors()).toEqual([]);
    });
    await fc.assert(property, scaleRuns(1));
  });

  it('leaves stock levels and totals that agree with the ledger', async () => {
    expect(await rebuildCaches(server, bakery.bakeryId)).toEqual([]);
  });
});

it('writes only a rejection for a sale whose damaged envelope is rejected', async () => {
  const bakery = await createBaseBakery(server);
  const { owner } = bakery;
  let { cursor } = await owner.pullAll();
  const approval = { keyId: 'key', approvedBy: owner.identity.userId, signature: 'signature' };
  const optionalFields = fc.constantFrom({}, { seen: cursor, override: 'Urgent' }, { approval });

  const property = fc.asyncProperty(mutation, optionalFields, async (change, fields) => {
    const sale = await buildExampleRecord(bakery, bakery.actors.owner, 'sale.make');
    const record = applyMutation({ ...sale, ...fields }, change, listKnownIds(bakery));
    const [result] = await owner.pushRecords([record]);
    const pull = await owner.pullAll({ since: cursor });
    cursor = pull.cursor;

    const hasBookChanges = pull.changes.some(
      ({ kind }) => kind !== 'rejection' && kind !== 'acknowledgement'
    );
    expect(server.takeLoggedErrors()).toEqual([]);
    expect(hasBookChanges).toBe(result!.status === 'accepted');
  });
  await fc.assert(property, scaleRuns(40));
});
