import {
  DEFAULT_MIGRATION_TABLE,
  Kysely,
  Migrator,
  PostgresDialect,
  sql,
  type Migration,
} from 'kysely';
import type { Pool } from 'pg';

import { MIGRATIONS } from './migrations';

function toMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

/** The migrator checks this too, but reports the database as corrupted. */
async function requireKnownMigrations(pool: Pool): Promise<void> {
  const table = await pool.query('SELECT to_regclass($1) AS id', [DEFAULT_MIGRATION_TABLE]);
  if (!table.rows[0].id) return;
  const { rows } = await pool.query<{ name: string }>(
    `SELECT name FROM ${DEFAULT_MIGRATION_TABLE}`
  );
  const unknownMigration = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknownMigration) {
    throw new Error(
      `The database is newer than this server, which lacks migration ${unknownMigration.name}. ` +
        'Run the newer version, or restore a backup from before the upgrade.'
    );
  }
}

/** The migrator holds a lock, so several servers can start at once. */
export async function migrateToLatest(pool: Pool): Promise<void> {
  await requireKnownMigrations(pool);
  const entries = Object.entries(MIGRATIONS).map(([name, script]) => [name, toMigration(script)]);
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(entries) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
