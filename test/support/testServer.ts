import { buildServer, type ServerOptions } from '@loafbook/server/buildServer';
import { createSmtpMailer } from '@loafbook/server/mail/smtpMailer';
import { openPostgresStore } from '@loafbook/server/postgres/postgresStore';
import type { Store } from '@loafbook/server/store/store';

import { startMailCatcher } from '../../dev/mailCatcher';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

export type TestServerOptions = Partial<Omit<ServerOptions, 'store' | 'clock'>> & { port?: number };
export type TestServer = Awaited<ReturnType<typeof startServerOnStore>>;
export type PostgresTestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on loopback, with a real SMTP catcher. Closing it leaves `store` open. */
export async function startServerOnStore(
  store: Store,
  { port = 0, ...options }: TestServerOptions = {}
) {
  const mailCatcher = await startMailCatcher();
  const mailer = createSmtpMailer(mailCatcher.smtpUrl, 'Loafbook <no-reply@example.com>');
  const clock = createTestClock();
  const app = await buildServer({ store, mailer, clock, ...options });
  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    store,
    mailCatcher,
    clock,
    async close() {
      await app.close();
      await mailCatcher.close();
    },
  };
}

/** Opens a store on a new PostgreSQL database. Closing the store drops the database. */
export async function openTestStore() {
  const database = await createTestDatabase();
  const store = await openPostgresStore(database.url, () => undefined).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return {
    ...store,
    database,
    async close() {
      await store.close();
      await database.drop();
    },
  };
}

/** Starts the real server on a new PostgreSQL database. Closing it drops the database. */
export async function startTestServer(options?: TestServerOptions) {
  const store = await openTestStore();
  const server = await startServerOnStore(store, options);
  return {
    ...server,
    database: store.database,
    async close() {
      await server.close();
      await store.close();
    },
  };
}
