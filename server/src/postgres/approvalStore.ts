import type { ApprovalStore, StoredApprovalKey } from '../store/approvalStore';
import type { Queryable } from './database';

export function createApprovalStore(database: Queryable): ApprovalStore {
  return {
    async savePinHash(memberId, pinHash) {
      await database.query(
        `INSERT INTO member_pin (member_id, pin_hash) VALUES ($1, $2)
         ON CONFLICT (member_id) DO UPDATE SET pin_hash = $2`,
        [memberId, pinHash]
      );
    },

    async findPinHash(memberId) {
      const [row] = await database.query<{ pinHash: string }>(
        'SELECT pin_hash AS "pinHash" FROM member_pin WHERE member_id = $1',
        [memberId]
      );
      return row?.pinHash;
    },

    async saveKey({ id, secret, userId, expiresAt }) {
      await database.query(
        `INSERT INTO approval_key (id, secret, user_id, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO UPDATE SET expires_at = $4`,
        [id, secret, userId, expiresAt]
      );
    },

    findKeys: (keyIds) =>
      database.query<StoredApprovalKey>(
        `SELECT id, secret, user_id AS "userId", expires_at AS "expiresAt"
         FROM approval_key WHERE id = ANY($1)`,
        [keyIds]
      ),
  };
}
