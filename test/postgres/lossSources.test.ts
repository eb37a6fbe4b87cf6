import { MAX_PAGE_SIZE, type HistoryPage } from '@loafbook/core/history/entries';

import { createFullBakery } from '../permissions/fullBakery';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('links every loss to a row that the Owner can read', async () => {
  const { owner } = await createFullBakery(server);
  const { books } = await owner.pullAll();
  // A snapshot holds only the latest movements.
  const query = { limit: MAX_PAGE_SIZE };
  const { entries } = await owner.get<HistoryPage<'movement'>>('/history/movement', query);
  for (const { row } of entries) books.putRow('movement', row);
  const sources = books.listRows('loss').map(({ source }) => source);

  expect(sources).not.toEqual([]);
  expect(sources.filter(({ kind, id }) => !books.getRow(kind, id))).toEqual([]);
});
