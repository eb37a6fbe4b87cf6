// Suspends the server's transactions inside PostgreSQL, so that a test can force a race.
import { createConnectionConfig } from '@loafbook/server/postgres/database';
import { Client } from 'pg';

import { waitUntil } from '../device/testNetwork';
import type { TestDatabase } from '../support/testDatabase';

const LOCK_STATEMENTS = {
  beforeBakeryLock: 'SELECT FROM bakery_head FOR NO KEY UPDATE',
  beforeWrite: 'LOCK TABLE record IN SHARE MODE',
  duringCommit: 'SELECT pg_advisory_xact_lock(1)',
};

export type Breakpoint = keyof typeof LOCK_STATEMENTS;

/** Required by `duringCommit`. A deferred trigger runs as part of COMMIT. */
export function installCommitBreakpoint(database: TestDatabase) {
  return database.query(`
    CREATE FUNCTION wait_at_breakpoint() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER commit_breakpoint AFTER INSERT ON record
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_at_breakpoint()`);
}

export async function setBreakpoint(database: TestDatabase, breakpoint: Breakpoint) {
  const client = new Client(createConnectionConfig(database.url));
  await client.connect();
  await client.query(`BEGIN; ${LOCK_STATEMENTS[breakpoint]}`);

  async function countSuspendedTransactions() {
    const backends = await database.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    );
    return backends.length;
  }

  return {
    waitForTransactions: (count: number) =>
      waitUntil(async () => (await countSuspendedTransactions()) >= count),
    release: () => client.end(),
  };
}
