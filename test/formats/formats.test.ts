// What any released version stored opens whole in this one. Add migrations; never edit a fixture.
import type { Books } from '@loafbook/core/books/books';
import { TABLES, type RowChange } from '@loafbook/core/books/tables';
import { HOUR_MS } from '@loafbook/core/calendar';
import { openPostgresStore } from '@loafbook/server/postgres/postgresStore';

import { getBooks } from '@/state/books';
import { syncStore } from '@/state/syncStatus';

import { MemberClient } from '../../dev/api/memberClient';
import { TestApp, waitForStatus } from '../device/testApp';
import { waitUntil } from '../device/testNetwork';
import { ALL_DAYS } from '../support/stockedBakery';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { openTestStore, startServerOnStore, type TestServer } from '../support/testServer';
import { listFixtureVersions, readFixture } from './fixture';

const SCHEMA_QUERY = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  ORDER BY 1`;

function expectRows(books: Books, expectedRows: RowChange[]) {
  const rows = expectedRows.map(({ kind, id }) => ({ kind, id, row: books.getRow(kind, id) }));
  expect(rows).toMatchObject(expectedRows);
}

describe.each(listFixtureVersions())('the data of version %s', (version) => {
  const fixture = readFixture(version);
  let database: TestDatabase;
  let server: TestServer;
  let owner: MemberClient;

  beforeEach(async () => {
    database = await createTestDatabase();
    await database.query(fixture.databaseDump);
    server = await startServerOnStore(await openPostgresStore(database.url, () => undefined));
    server.clock.advanceTime(HOUR_MS);
    owner = new MemberClient(server.url, fixture.owner, server.clock);
  });

  afterEach(async () => {
    await server.close();
    await server.store.close();
    await database.drop();
  });

  it('migrates to the schema of a new database', async () => {
    const newStore = await openTestStore();
    const expectedSchema = await newStore.database.query(SCHEMA_QUERY).finally(newStore.close);
    expect(await database.query(SCHEMA_QUERY)).toEqual(expectedSchema);
  });

  it('keeps every row', async () => {
    expectRows((await owner.pullAll()).books, fixture.rows);
  });

  it('keeps its profit', async () => {
    expect(await owner.get('/reports/profit', ALL_DAYS)).toMatchObject(fixture.profit);
  });

  describe('on a device', () => {
    let app: TestApp;

    beforeEach(async () => {
      app = new TestApp(server);
      app.storage.importValues(fixture.deviceStore);
      app.environment.clockOffsetMs = HOUR_MS;
      app.network.isReachable = false;
      await app.launchApp();
      await waitForStatus('ready');
    });
    afterEach(() => app.deactivateTab());

    it('opens offline with its ledger', () => {
      // The unsent records have changed some of the other rows.
      const ledgerRows = fixture.rows.filter(({ kind }) => TABLES[kind].isAppendOnly);
      expectRows(getBooks(), ledgerRows);
    });

    it('keeps its unsent records', () => {
      expect(syncStore.getState().pendingRecords).toEqual(fixture.unsentRecords);
    });

    it('sends them, and the server accepts them', async () => {
      app.network.isReachable = true;
      await waitUntil(() => syncStore.getState().pendingRecords.length === 0);

      const ids = fixture.unsentRecords.map(({ id }) => id);
      const records = await database.query('SELECT status FROM record WHERE id = ANY ($1)', [ids]);
      expect(records).toEqual(ids.map(() => ({ status: 'accepted' })));
    });
  });
});
