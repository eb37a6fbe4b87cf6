import { RECORD_DEFINITIONS } from '@loafbook/core/records/registry';
import type { OutletKind } from '@loafbook/core/team/tables';
import { openPostgresStore } from '@loafbook/server/postgres/postgresStore';

import { MemberClient } from '../../dev/api/memberClient';
import { runMaintenanceQuery } from '../../dev/database';
import { listIds, summarizeResults } from '../contract/context';
import { waitUntil } from '../device/testNetwork';
import { createCreditBakery } from '../support/creditBakery';
import { startLongPoll } from '../support/longPoll';
import { createStockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { startServerOnStore, type TestServer } from '../support/testServer';
import { setBreakpoint } from './breakpoints';

let database: TestDatabase;
let firstServer: TestServer;
let secondServer: TestServer;

async function startServer({ url }: TestDatabase) {
  return startServerOnStore(await openPostgresStore(url, () => undefined));
}

async function stopServer(server: TestServer) {
  await server.close();
  await server.store.close();
}

/** pg_terminate_backend only sends a signal, so it is repeated until no backend remains. */
function terminateConnections() {
  return waitUntil(async () => {
    const backends = await runMaintenanceQuery(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [database.name]
    );
    return backends.length === 0;
  });
}

beforeAll(async () => {
  database = await createTestDatabase();
  // Both migrate the empty database concurrently.
  [firstServer, secondServer] = await Promise.all([startServer(database), startServer(database)]);
});
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await Promise.all([firstServer, secondServer].map(stopServer));
  await database.drop();
});

describe('two servers on one database', () => {
  async function createSharedBakery(loafCount?: number) {
    const bakery = await createStockedBakery(firstServer, loafCount);
    return { ...bakery, secondDevice: new MemberClient(secondServer.url, bakery.owner.identity) };
  }

  it('count each sale once when both receive it', async () => {
    const { owner, secondDevice, createSales, getLoafCount } = await createSharedBakery(50);
    for (const sale of createSales(20)) {
      const results = await Promise.all(
        [owner, secondDevice].map((client) => client.pushRecords([sale]))
      );
      expect(summarizeResults(results.flat()).sort()).toEqual(['accepted', 'duplicate']);
    }
    expect(await getLoafCount()).toBe(30);
  });

  it("keep their caches current with each other's commits", async () => {
    const { owner, secondDevice, createSale, getLoafCount } = await createSharedBakery(50);
    for (const client of [owner, secondDevice, owner, secondDevice, owner]) {
      await client.saveRecords([createSale(1)]);
    }
    expect(await getLoafCount()).toBe(45);
  });

  it('agree on which records are late', async () => {
    const { owner, secondDevice, createSale } = await createSharedBakery(10);
    const { cursor: seen } = await owner.pullAll();
    await owner.saveRecords([createSale(8, { deviceId: 'other-device' }), createSale(1, { seen })]);
    const results = await secondDevice.pushRecords([createSale(5, { seen })]);
    expect(summarizeResults(results)).toEqual(['accepted']);
  });

  it("wake each other's long polls, which hold no pool connection", async () => {
    const { owner, secondDevice, createSale } = await createSharedBakery();
    const polls = [];
    // The pool has 10 connections.
    while (polls.length < 12) polls.push(await startLongPoll(secondServer, secondDevice));
    const sale = createSale(1);
    await owner.saveRecords([sale]);
    for (const poll of polls)
      expect(listIds((await poll.response).changes, 'sale')).toEqual([sale.id]);
  });

  it('answer 503 during a database outage, then push and wake again', async () => {
    const { owner, secondDevice, createSale } = await createSharedBakery();
    const sale = createSale(1);
    await runMaintenanceQuery(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
    await terminateConnections();
    await expect(owner.pushRecords([sale])).rejects.toThrow('503 database_unavailable');
    await expect(secondDevice.get('/health')).rejects.toThrow('503 database_unavailable');

    await runMaintenanceQuery(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);
    const poll = await startLongPoll(secondServer, secondDevice);
    await owner.saveRecords([sale]);
    expect(listIds((await poll.response).changes, 'sale')).toEqual([sale.id]);
  });
});

describe('two tills that race for one credit limit', () => {
  /** Both ₦3,000 sales are inside their transactions before either holds the bakery's lock. */
  async function raceCreditSales(
    { owner, createCreditSale }: Awaited<ReturnType<typeof createCreditBakery>>,
    seen?: string
  ) {
    const breakpoint = await setBreakpoint(database, 'beforeBakeryLock');
    const pushes = [firstServer, secondServer].map(({ url }, index) =>
      new MemberClient(url, owner.identity).pushRecords([
        createCreditSale(3, { deviceId: `till-${index}`, seen }),
      ])
    );
    await breakpoint.waitForTransactions(2);
    await breakpoint.release();
    return summarizeResults((await Promise.all(pushes)).flat()).sort();
  }

  it('have one sale refused if both count as up to date', async () => {
    const bakery = await createCreditBakery(firstServer);
    expect(await raceCreditSales(bakery)).toEqual(['accepted', 'over_credit_limit']);
    expect(await bakery.getCustomer()).toMatchObject({ balance: fromNaira(3000) });
  });

  it('have the later sale kept and flagged if neither had seen the other', async () => {
    const bakery = await createCreditBakery(firstServer);
    const { cursor } = await bakery.owner.pullAll();
    expect(await raceCreditSales(bakery, cursor)).toEqual(['accepted', 'accepted']);
    expect(await bakery.getCustomer()).toMatchObject({ balance: fromNaira(6000) });
    expect(await bakery.listFlagReasons()).toMatchObject([
      { code: 'over_credit_limit', excess: fromNaira(1000) },
    ]);
  });
});

it('rejects only the record whose rows violate a constraint', async () => {
  const { owner, outletId, createSales, getLoafCount } = await createStockedBakery(firstServer, 50);
  jest.spyOn(RECORD_DEFINITIONS['outlet.save'], 'checkAndMove').mockImplementation(({ books }) => {
    books.putRow('outlet', { id: outletId, name: 'Store', kind: 'invalid' as OutletKind });
  });
  const faultyRecord = owner.createRecord('outlet.save', { outletId, name: 'Store', kind: 'shop' });
  const results = await owner.pushRecords([...createSales(2), faultyRecord, ...createSales(1)]);

  expect(summarizeResults(results)).toEqual(['accepted', 'accepted', 'invalid_record', 'accepted']);
  expect(await getLoafCount()).toBe(47);
});

it('discards cached rows and cursors when the epoch changes', async () => {
  const { owner, bakeryId, createSale } = await createStockedBakery(firstServer, 50);
  const { cursor } = await owner.pullAll();
  for (const update of ['stock_level SET qty = 0', 'bakery_head SET epoch = gen_random_uuid()']) {
    await database.query(`UPDATE ${update} WHERE bakery_id = $1`, [bakeryId]);
  }
  expect(summarizeResults(await owner.pushRecords([createSale(1)]))).toEqual([
    'insufficient_stock',
  ]);
  expect((await owner.pullPage({ since: cursor })).reset).toBe(true);
});

it('answers a cursor from after a restored backup with a snapshot', async () => {
  const original = await createTestDatabase();
  let server = await startServer(original);
  const { owner, createSale } = await createStockedBakery(server);
  await stopServer(server);
  const backup = await createTestDatabase(original.name);
  const connectOwner = () => new MemberClient(server.url, owner.identity);
  try {
    server = await startServer(original);
    await connectOwner().saveRecords([createSale(1)]);
    const { cursor } = await connectOwner().pullAll();
    await stopServer(server);

    server = await startServer(backup);
    // The restored head is first behind the cursor's sequence, then at it, then past it.
    for (let index = 0; index < 3; index += 1) {
      expect((await connectOwner().pullPage({ since: cursor })).reset).toBe(true);
      await connectOwner().saveRecords([createSale(2)]);
    }
  } finally {
    await stopServer(server);
    await Promise.all([original.drop(), backup.drop()]);
  }
});
