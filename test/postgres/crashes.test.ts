// Real server processes under crashes and races. No acknowledged record is lost, and none doubles.
import { once } from 'node:events';

import { signIn } from '../../dev/api/accounts';
import { MemberClient } from '../../dev/api/memberClient';
import { startMailCatcher, type MailCatcher } from '../../dev/mailCatcher';
import { listIds, summarizeResults } from '../contract/context';
import { startServerProcess } from '../support/serverProcess';
import {
  ALL_DAYS,
  createStockedBakery,
  LOAF_PRICE,
  type StockedBakery,
} from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { installCommitBreakpoint, setBreakpoint, type Breakpoint } from './breakpoints';
import { startDatabaseProxy, type DatabaseProxy } from './databaseProxy';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
type Sales = ReturnType<StockedBakery['createSales']>;

const LOAF_COUNT = 50;
const BATCH_SIZE = 20;

let database: TestDatabase;
let proxy: DatabaseProxy;
let mailCatcher: MailCatcher;
let server: ServerProcess;
let bakery: StockedBakery;
let initialCursor: string;
let acknowledgedSales: Sales;

/** Runs the source, because production.test.ts may be rewriting the bundle. */
function startServer() {
  const nodeArguments = ['--import', 'tsx', 'src/main.ts'];
  return startServerProcess(proxy.url, mailCatcher, {}, nodeArguments);
}

/** A restarted server takes a new port, because another process may have taken the old one. */
function connectOwner() {
  return new MemberClient(server.url, bakery.owner.identity);
}

/** Checks the tables, the change log, the acknowledgements, the stock level and the totals. */
async function expectEachSaleOnce(sales: Sales) {
  const owner = connectOwner();
  const saleIds = sales.map((sale) => sale.id).sort();
  const snapshot = await owner.pullAll();
  const delta = await owner.pullAll({ since: initialCursor });

  expect(listIds(snapshot.changes, 'sale').sort()).toEqual(saleIds);
  expect(listIds(delta.changes, 'sale').sort()).toEqual(saleIds);
  expect(listIds(delta.changes, 'acknowledgement').sort()).toEqual(saleIds);
  expect(await owner.get('/reports/stock')).toMatchObject({
    items: [{ qty: fromUnits(LOAF_COUNT - sales.length) }],
  });
  expect(await owner.get('/reports/sales', ALL_DAYS)).toMatchObject({
    count: sales.length,
    payments: { cash: sales.length * LOAF_PRICE },
  });
}

beforeAll(async () => {
  [database, mailCatcher] = await Promise.all([createTestDatabase(), startMailCatcher()]);
  proxy = await startDatabaseProxy(database.url);
  server = await startServer();
  await installCommitBreakpoint(database);
});
beforeEach(async () => {
  bakery = await createStockedBakery(server, LOAF_COUNT);
  initialCursor = (await bakery.owner.pullAll()).cursor;
  acknowledgedSales = bakery.createSales(BATCH_SIZE);
  await bakery.owner.saveRecords(acknowledgedSales);
});
afterAll(async () => {
  await server.close();
  proxy.stop();
  await Promise.all([database.drop(), mailCatcher.close()]);
});

// A COMMIT that PostgreSQL has received completes, although the server never learns of it.
describe.each<[Breakpoint, string]>([
  ['beforeWrite', 'accepted'],
  ['duringCommit', 'duplicate'],
])('a push interrupted at %s is %s when it is retried', (breakpointName, retryStatus) => {
  async function interruptPush(sales: Sales, injectFault: () => unknown) {
    const breakpoint = await setBreakpoint(database, breakpointName);
    const push = bakery.owner.pushRecords(sales).catch((error) => error.message);
    await breakpoint.waitForTransactions(1);
    await injectFault();
    return push.finally(breakpoint.release);
  }

  async function expectRetryToCountOnce(sales: Sales) {
    const results = await connectOwner().pushRecords(sales);
    expect(summarizeResults(results)).toEqual(sales.map(() => retryStatus));
    await expectEachSaleOnce([...acknowledgedSales, ...sales]);
  }

  it('after the server is killed', async () => {
    const sales = bakery.createSales(BATCH_SIZE);
    const failure = await interruptPush(sales, () => {
      server.child.kill('SIGKILL');
      return once(server.child, 'exit');
    });
    server = await startServer();

    expect(failure).toBe('fetch failed');
    await expectRetryToCountOnce(sales);
  });

  it('after the database drops and refuses all connections', async () => {
    const sales = bakery.createSales(BATCH_SIZE);
    const failure = await interruptPush(sales, proxy.stop);
    const healthCheck = bakery.owner.get('/health').finally(proxy.restart);

    await expect(healthCheck).rejects.toThrow('503 database_unavailable');
    expect(failure).toContain('503 database_unavailable');
    await expectRetryToCountOnce(sales);
  });
});

describe('two server processes', () => {
  let secondServer: ServerProcess;

  beforeAll(async () => {
    secondServer = await startServer();
  });
  afterAll(() => secondServer.close());

  /** Releases the requests only once all of them wait for the bakery's lock. */
  async function raceRequests<Result>(sendRequests: () => Promise<Result>[]) {
    const breakpoint = await setBreakpoint(database, 'beforeBakeryLock');
    const requests = sendRequests();
    await breakpoint.waitForTransactions(requests.length).finally(breakpoint.release);
    return Promise.all(requests);
  }

  async function racePushes(firstSales: Sales, secondSales: Sales) {
    const secondDevice = new MemberClient(secondServer.url, bakery.owner.identity);
    const results = await raceRequests(() => [
      bakery.owner.pushRecords(firstSales),
      secondDevice.pushRecords(secondSales),
    ]);
    return summarizeResults(results.flat()).sort();
  }

  it('count a batch once when both receive it', async () => {
    const sales = bakery.createSales(2);

    expect(await racePushes(sales, sales)).toEqual([
      'accepted',
      'accepted',
      'duplicate',
      'duplicate',
    ]);
    await expectEachSaleOnce([...acknowledgedSales, ...sales]);
  });

  it('sell the last loaves once', async () => {
    const createLastSale = () => [bakery.createSale(LOAF_COUNT - BATCH_SIZE)];

    expect(await racePushes(createLastSale(), createLastSale())).toEqual([
      'accepted',
      'insufficient_stock',
    ]);
    expect(await bakery.getLoafCount()).toBe(0);
  });

  it('admit one of two accounts that redeem the same invite', async () => {
    const { code } = await bakery.owner.post<{ code: string }>('/invites', { role: 'cashier' });
    const accounts = [await signIn(server), await signIn(secondServer)];

    const outcomes = await raceRequests(() =>
      accounts.map(({ client }) =>
        client.post('/invites/redeem', { code }).then(
          () => 'admitted',
          (error) => error.code
        )
      )
    );

    expect(outcomes.sort()).toEqual(['admitted', 'invalid_invite']);
    const { books } = await bakery.owner.pullAll();
    expect(books.findRows('member', 'role', 'cashier')).toHaveLength(1);
  });
});
