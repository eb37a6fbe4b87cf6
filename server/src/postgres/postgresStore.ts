import type { ErrorLogger } from '../services';
import type { Store } from '../store/store';
import { createAccountStore } from './accountStore';
import { createApprovalStore } from './approvalStore';
import { createBakeryStore } from './bakeryStore';
import { CommitNotifier } from './commitNotifier';
import { Database } from './database';
import { createExportStore } from './exportStore';
import { migrateToLatest } from './migrate';
import { loadTables, type Tables } from './rowTables';
import { createSummaryStore } from './summaryStore';

const EXPIRING_TABLES = [
  'session',
  'sign_in_code',
  'rate_counter',
  'invite',
  'approval_key',
  'export_ticket',
];

async function checkConnection(database: Database): Promise<void> {
  await database.query('SELECT 1');
}

async function prepareSchema(database: Database): Promise<Tables> {
  try {
    await checkConnection(database);
    await migrateToLatest(database.pool);
    return await loadTables(database);
  } catch (error) {
    await database.pool.end();
    throw error;
  }
}

/** Connects to an existing database and applies any pending migrations. */
export async function openPostgresStore(
  databaseUrl: string,
  logError: ErrorLogger
): Promise<Store> {
  const database = new Database(databaseUrl, logError);
  const tables = await prepareSchema(database);
  const notifier = new CommitNotifier(databaseUrl, database, logError);
  await notifier.startListening();

  return {
    accounts: createAccountStore(database, tables),
    approvals: createApprovalStore(database),
    bakeries: createBakeryStore(database, tables, notifier),
    exports: createExportStore(database, tables),
    summaries: createSummaryStore(database),
    checkHealth: () => checkConnection(database),

    async deleteExpired(now, logCutoff) {
      for (const table of EXPIRING_TABLES) {
        await database.query(`DELETE FROM ${table} WHERE expires_at < $1`, [now]);
      }
      await database.query('DELETE FROM change_log WHERE committed_at < $1', [logCutoff]);
    },

    async close() {
      await notifier.close();
      await database.pool.end();
    },
  };
}
