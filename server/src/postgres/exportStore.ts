import type { ExportStore, ExportTicket } from '../store/exportStore';
import { PostgresBakeryReader } from './bakeryReader';
import type { Database } from './database';
import type { Tables } from './rowTables';

export function createExportStore(database: Database, tables: Tables): ExportStore {
  return {
    async saveTicket({ bakeryId, tokenHash, memberId, fileName, expiresAt }) {
      await database.query(
        `INSERT INTO export_ticket (bakery_id, token_hash, member_id, file_name, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (bakery_id) DO UPDATE
           SET token_hash = $2, member_id = $3, file_name = $4, expires_at = $5`,
        [bakeryId, tokenHash, memberId, fileName, expiresAt]
      );
    },

    async consumeTicket(tokenHash) {
      const [ticket] = await database.query<ExportTicket>(
        `DELETE FROM export_ticket WHERE token_hash = $1
         RETURNING token_hash AS "tokenHash", bakery_id AS "bakeryId", member_id AS "memberId",
           file_name AS "fileName", expires_at AS "expiresAt"`,
        [tokenHash]
      );
      return ticket;
    },

    readExclusively: (bakeryId, callback) =>
      database.runTransaction('consistentRead', async (connection) => {
        const [lock] = await connection.query<{ isAcquired: boolean }>(
          'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "isAcquired"',
          [`export:${bakeryId}`]
        );
        if (!lock?.isAcquired) return false;
        await callback(new PostgresBakeryReader(connection, tables, bakeryId));
        return true;
      }),
  };
}
