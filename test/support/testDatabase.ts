import { randomBytes } from 'node:crypto';

import {
  readDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
  runQuery,
} from '../../dev/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a database on the server that DATABASE_URL names. The default template is empty. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `loafbook_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(readDatabaseUrl(), name);
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`).catch((cause) => {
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
