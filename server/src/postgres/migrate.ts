import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';

import { MIGRATIONS } from './migrations';

function toMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

/**
 * The migrator holds a lock, so several servers can start at once. It fails if the database has
 * run a migration that this build lacks.
 */
export async function migrateToLatest(pool: Pool): Promise<void> {
  const entries = Object.entries(MIGRATIONS).map(([name, script]) => [name, toMigration(script)]);
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(entries) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
