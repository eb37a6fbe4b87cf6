import { execFileSync, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { createBakery, generateEmail, requestSignInCode } from '../../dev/api/accounts';
import { replaceDatabaseName } from '../../dev/database';
import { startMailCatcher, type MailCatcher } from '../../dev/mailCatcher';
import { downloadArchive } from '../support/downloadArchive';
import { createSpawnOptions, SERVER_DIRECTORY, startServerProcess } from '../support/serverProcess';
import { createStockedBakery } from '../support/stockedBakery';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';

let database: TestDatabase;
let mailCatcher: MailCatcher;
const serverProcesses: ChildProcess[] = [];

function runScript(script: string, overrides?: object) {
  return spawnSync(process.execPath, [script], {
    ...createSpawnOptions(database.url, mailCatcher, overrides),
    encoding: 'utf8',
  });
}

async function startServer() {
  const server = await startServerProcess(database.url, mailCatcher);
  serverProcesses.push(server.child);
  return server;
}

beforeAll(async () => {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
  mailCatcher = await startMailCatcher();
});
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(async () => {
  for (const child of serverProcesses.splice(0)) child.kill('SIGKILL');
  await database.drop();
});
afterAll(() => mailCatcher.close());

it('answers a long poll and exits with status 0 on SIGTERM', async () => {
  const server = await startServer();
  const { owner } = await createStockedBakery(server);
  const { cursor } = await owner.pullAll();
  const response = owner.pullPage({ since: cursor, wait: 120 });
  await server.waitForLog(/wait=120/);
  const exit = once(server.child, 'exit');
  server.child.kill('SIGTERM');

  expect(await response).toMatchObject({ changes: [], cursor, more: false });
  expect(await exit).toEqual([0, null]);
});

it('writes no token or code to the log or the database', async () => {
  const server = await startServer();
  const { owner } = await createBakery(server);
  const invite = await owner.post<{ code: string }>('/invites', { role: 'cashier' });
  const signInCode = await requestSignInCode(server, generateEmail());
  const storedRows = await database.query(
    'SELECT session::text, invite::text, sign_in_code::text FROM session, invite, sign_in_code'
  );

  expect(storedRows).not.toEqual([]);
  expect(JSON.stringify([storedRows, server.logLines])).not.toMatch(
    new RegExp(`${owner.identity.token}|${invite.code}|\\b${signInCode}\\b`)
  );
});

it('writes no export ticket to the log', async () => {
  const server = await startServer();
  const { owner } = await createBakery(server);
  const loggedPath = server.waitForLog(/\/exports\/[^"]+/);
  await downloadArchive(owner);

  expect(await loggedPath).toBe('/exports/REDACTED/bakery.zip');
});

it('starts two servers at once on an empty database', async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

it('refuses a database that a newer version has migrated', async () => {
  await startServer();
  await database.query("INSERT INTO kysely_migration VALUES ('9999-future', '2999-01-01')");

  expect(runScript('dist/main.js')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The database is newer than this server.*9999-future/),
  });
});

it('names an invalid setting and exits with status 1', () => {
  expect(runScript('dist/main.js', { SMTP_URL: 'localhost' })).toMatchObject({
    status: 1,
    stderr: 'Invalid settings. SMTP_URL: Must start with smtp:// or smtps://\n',
  });
});

it('names a missing database and exits with status 1', () => {
  const DATABASE_URL = replaceDatabaseName(database.url, `${database.name}_missing`);
  expect(runScript('dist/main.js', { DATABASE_URL })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^PostgreSQL is unavailable: .*_missing/),
  });
});

it('reports each bakery from the rebuild command', async () => {
  const { bakeryId } = await createStockedBakery(await startServer());
  expect(runScript('dist/rebuild.js')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(`Bakery ${bakeryId}: corrected 0 rows`),
  });
});
