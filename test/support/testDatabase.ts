import { randomBytes } from 'node:crypto';

import {
  readDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
  runQuery,
} from '../../dev/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `loafbook_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(readDatabaseUrl(), name);
  await runMaintenanceQuery(`CREATE DATABASE ${name}`).catch((cause) => {
    throw new Error(
      `Creating a test database on ${new URL(url).host} failed: ${cause.message || cause.code}\n` +
        'Set DATABASE_URL to a running PostgreSQL server and a role with CREATEDB.',
      { cause }
    );
  });
  return {
    name,
    url,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
