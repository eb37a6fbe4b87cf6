import { DAY_MS } from '@loafbook/core/calendar';

import { createTestClock } from '../../test/support/testClock';
import { createTestDatabase } from '../../test/support/testDatabase';
import { requestSignInCode } from '../api/accounts';
import { HttpClient } from '../api/httpClient';
import { runQuery } from '../database';
import { seedSampleBakery } from '../sample/seedSampleBakery';
import { getStaffEmail } from '../sample/staff';
import { CAUGHT_CODE_PATH } from '../signInPanel/caughtCodeRoute';
import { startDevServer, type DevServer } from './startDevServer';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: DevServer;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startDevServer(database.url, 0, createTestClock());
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

test('returns the code that was mailed to any address', async () => {
  const code = await requestSignInCode(server, 'someone@example.com');
  const query = { email: 'Someone@Example.com' };
  expect(await new HttpClient(server.url).get(CAUGHT_CODE_PATH, query)).toEqual({ code });
});

test('exempts the sample staff from the limit of 10 sign-in codes', async () => {
  const requests = Array.from({ length: 11 }, () =>
    requestSignInCode(server, getStaffEmail('owner'))
  );
  await expect(Promise.all(requests)).resolves.toHaveLength(11);
});

test('a second seed continues the same bakery without repeating a sale', async () => {
  const first = await seedSampleBakery(server, database.url, 2 * DAY_MS);
  const second = await seedSampleBakery(server, database.url);
  const sales = [...first.records, ...second.records].filter(
    ({ record }) => record.type === 'sale.make'
  );
  const rows = await runQuery(
    database.url,
    "SELECT count(*)::int FROM sale WHERE mode <> 'return' GROUP BY bakery_id"
  );
  expect(rows).toEqual([{ count: sales.length }]);
});
