// A pull of many pages from the real server and PostgreSQL, with a crash part of the way through.
import { sumBy } from '@loafbook/core/arithmetic';
import { toInstant } from '@loafbook/core/calendar';

import { createHttpApi } from '@/sync/httpApi';
import { startSyncEngine, type SyncEngine } from '@/sync/syncEngine';

import { createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { startTestServer, type TestServer } from '../support/testServer';
import { TestEnvironment } from './testEnvironment';
import { waitUntil } from './testNetwork';

const SALE_COUNT = 1200;
const SALES_PER_PUSH = 400;

const environment = new TestEnvironment();
let server: TestServer;
let bakery: StockedBakery;
let engine: SyncEngine;

beforeAll(async () => {
  server = await startTestServer();
  bakery = await createStockedBakery(server, SALE_COUNT);
});

afterAll(async () => {
  await engine.stop();
  await server.close();
});

/** Returns a function that tells whether the engine has caught up, which a long poll shows. */
async function startEngine() {
  const { identity } = bakery.owner;
  const api = createHttpApi(server.url, identity);
  const pullSpy = jest.spyOn(api, 'pullChanges');
  engine = await startSyncEngine(environment, { ...identity, deviceId: 'office' }, api);
  return () => pullSpy.mock.lastCall?.[0].wait !== undefined;
}

function getSalesTotal() {
  return sumBy(engine.getState().view!.books.listRows('dailyTotal'), (total) => total.sales);
}

test('a crash while saving page 2 of 1,200 sales with one timestamp loses none of them', async () => {
  await waitUntil(await startEngine());
  await engine.stop();
  const at = toInstant(server.clock.now());
  for (let pushedCount = 0; pushedCount < SALE_COUNT; pushedCount += SALES_PER_PUSH) {
    await bakery.owner.saveRecords(bakery.createSales(SALES_PER_PUSH, { at }));
  }

  // Saving a page is one write.
  environment.storage.failAfterWrites(1);
  await startEngine();
  await waitUntil(() => environment.storage.hasFailed);
  await engine.stop();
  const totalAtCrash = getSalesTotal();
  environment.storage.allowWrites();
  await waitUntil(await startEngine());

  expect(totalAtCrash).toBeGreaterThan(0);
  expect(totalAtCrash).toBeLessThan(fromNaira(1_200_000));
  expect(getSalesTotal()).toBe(fromNaira(1_200_000));
});
