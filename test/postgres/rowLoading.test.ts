import { PostgresBakeryReader } from '@loafbook/server/postgres/bakeryReader';
import { RECORDS_PER_SLICE } from '@loafbook/server/sync/writePushes';

import { createBakeRecords, createStockedBakery } from '../support/stockedBakery';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function countLoads(action: () => Promise<unknown>) {
  const loadRows = jest.spyOn(PostgresBakeryReader.prototype, 'loadRows').mockClear();
  await action();
  return loadRows.mock.calls.length;
}

it('loads no rows for a sale that follows a similar one', async () => {
  const { owner, createSale } = await createStockedBakery(server);
  await owner.saveRecords([createSale(1)]);
  expect(await countLoads(() => owner.saveRecords([createSale(2)]))).toBe(0);
});

it('loads the rows for a full push of dependent records in about one round trip per slice', async () => {
  const bakery = await createStockedBakery(server, 1);
  const records = Array.from({ length: 62 }, () => [
    ...createBakeRecords(bakery),
    bakery.createSale(45),
  ]).flat();
  const loadCount = await countLoads(() => bakery.owner.saveRecords(records));
  expect(loadCount).toBeLessThanOrEqual(Math.ceil(records.length / RECORDS_PER_SLICE) + 2);
});
