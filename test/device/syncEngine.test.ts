// The sync engine against the real server and PostgreSQL.
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import { getTotalStock } from '@loafbook/core/stock/levels';

import { fromBags, fromNaira } from '../support/testBakery';
import { startTestServer, type TestServer } from '../support/testServer';
import { OwnerDevice } from './ownerDevice';
import { createServerBakery, type ServerBakery } from './serverBakery';
import { waitUntil } from './testNetwork';

const devices: OwnerDevice[] = [];
let server: TestServer;
let bakery: ServerBakery;
let device: OwnerDevice;

async function startDevice() {
  const newDevice = new OwnerDevice(server.url, bakery);
  devices.push(newDevice);
  await newDevice.restartEngine();
  await newDevice.waitUntilSynced();
  return newDevice;
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  bakery = await createServerBakery(server);
  device = await startDevice();
});
afterEach(() => Promise.all(devices.splice(0).map(({ engine }) => engine.stop())));

test('a sale posted twice after a lost response is one sale', async () => {
  device.setConnected(false);
  await device.submitSale(3);
  const { pendingRecords } = device.engine.getState();

  device.network.loseNextResponseOf = 'pushRecords';
  device.setConnected(true);
  await Promise.all([bakery.owner.pushRecords(pendingRecords), device.waitUntilSynced()]);

  expect((await bakery.fetchBooks()).listRows('sale')).toHaveLength(1);
  expect(device.countLoaves()).toBe(47);
});

test('an own receipt of 2 bags shows as 2 bags at every moment', async () => {
  const observedQuantities = new Set<number>();
  device.engine.subscribe(({ view }) =>
    observedQuantities.add(getTotalStock(view!.books, bakery.flourId))
  );

  await device.engine.submitRecord(
    'stock.receive',
    bakery.buildReceipt(bakery.flourId, fromBags(2))
  );
  await device.waitUntilSynced();

  expect([...observedQuantities]).toEqual([fromBags(2)]);
});

test('two offline sales reach a second device once', async () => {
  const secondDevice = await startDevice();
  device.setConnected(false);
  await device.submitSale(1);
  await device.submitSale(2);

  device.setConnected(true);
  await waitUntil(() => secondDevice.countLoaves() === 47);

  expect(secondDevice.getBooks().listRows('sale')).toHaveLength(2);
});

test('reconnecting sends without waiting for the backoff', async () => {
  device.startTimer = () => () => {};
  device.setConnected(false);
  await device.submitSale(1);
  await waitUntil(() => device.engine.getState().failure);

  device.setConnected(true);
  await device.waitUntilSynced();

  expect(device.engine.getState().isOnline).toBe(true);
});

test('an unreachable server counts as offline without a connectivity event', async () => {
  device.network.isReachable = false;
  await device.submitSale(1);
  await waitUntil(() => !device.engine.getState().isOnline);
  await device.submitSale(53);

  device.network.isReachable = true;
  await device.waitUntilSynced();

  expect(bakery.countLoaves(await bakery.fetchBooks())).toBe(-4);
});

test('a rejected record does not block the records behind it', async () => {
  const { flourId, owner } = bakery;
  device.setConnected(false);
  await owner.saveRecord('stock.receive', bakery.buildReceipt(flourId, fromBags(1)));
  await device.engine.submitRecord('item.save', { itemId: flourId, recipeUnit: 'ml' });
  await device.submitSale(1);

  device.setConnected(true);
  await device.waitUntilSynced();

  const rejections = device.getBooks().listRows('rejection');
  expect(rejections).toMatchObject([{ reason: { code: 'recipe_unit_locked' } }]);
  expect(device.countLoaves()).toBe(49);
});

test('a record whose id the server holds with other content is quarantined', async () => {
  const id = await bakery.owner.saveRecord('sale.make', bakery.buildSale(1));
  await waitUntil(() => device.countLoaves() === 49);

  await device.submitSale(5, id);
  await device.waitUntilSynced();

  expect(device.engine.getState().quarantinedCount).toBe(1);
  expect(device.countLoaves()).toBe(49);
});

test('a crash at any write leaves each saved sale on the server exactly once', async () => {
  let savedCount = 0;
  for (let writeCount = 0; writeCount < 10; writeCount += 1) {
    device.storage.failAfterWrites(writeCount);
    const outcomes = [await device.submitSale(1), await device.submitSale(1)];
    savedCount += outcomes.filter((outcome) => outcome.ok).length;
    await waitUntil(() => device.storage.hasFailed || device.isSynced());

    await device.restartEngine();
    expect(device.countLoaves()).toBe(50 - savedCount);
    await device.waitUntilSynced();
  }

  expect((await bakery.fetchBooks()).listRows('sale')).toHaveLength(savedCount);
});

test('the snapshot after a damaged cache acknowledges a sale that was already sent', async () => {
  device.storage.failAfterWrites(1);
  await device.submitSale(3);
  await waitUntil(() => device.engine.getState().failure === 'storage_failed');
  device.storage.getNamespace(`cache-${bakery.owner.identity.memberId}`).set('manifest', '{');

  await device.restartEngine();
  await device.waitUntilSynced();

  expect(device.countLoaves()).toBe(47);
});

test('a crash while saving the second page of 1,200 sales loses none', async () => {
  const { owner } = bakery;
  const getRevenue = () => buildProfitReport(device.getBooks().listRows('dailyTotal')).revenue;
  const options = { offline: true, at: new Date(server.clock.now()).toISOString() };
  device.setConnected(false);
  await owner.saveRecords(
    Array.from({ length: 1200 }, () =>
      owner.createRecord('sale.make', bakery.buildSale(1), options)
    )
  );
  device.storage.failAfterWrites(1);
  device.setConnected(true);
  await waitUntil(() => device.storage.hasFailed);

  await device.restartEngine();
  expect(getRevenue()).toBeLessThan(fromNaira(1_200_000));
  await waitUntil(() => device.countLoaves() === -1150);

  expect(getRevenue()).toBe(fromNaira(1_200_000));
});

test('a queue of several batches drains completely', async () => {
  device.setConnected(false);
  for (let index = 0; index < 350; index += 1) await device.submitSale(1);

  device.setConnected(true);
  await device.waitUntilSynced();

  expect(device.countLoaves()).toBe(-300);
  expect(bakery.countLoaves(await bakery.fetchBooks())).toBe(-300);
});
