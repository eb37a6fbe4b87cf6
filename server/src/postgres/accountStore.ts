import type { Account, AccountStore, Invite, Session, SignInCode } from '../store/accountStore';
import { HEAD_EXPRESSION } from './bakeryReader';
import type { Queryable } from './database';
import type { Tables } from './rowTables';

const INVITE_QUERY = `
  SELECT id, bakery_id AS "bakeryId", code_hash AS "codeHash", role,
    outlet_id AS "outletId", created_by AS "createdBy", expires_at AS "expiresAt"
  FROM invite`;

/** One statement, so that each member and their bakery's head are read at the same instant. */
function buildSessionQuery({ member, bakery }: Tables): string {
  return `
    SELECT account.id AS "userId", account.email, session.expires_at AS "expiresAt", (
      SELECT coalesce(json_agg(json_build_object(
        'member', ${member.rowExpression},
        'bakery', ${bakery.rowExpression},
        'head', ${HEAD_EXPRESSION})), '[]')
      FROM member JOIN bakery USING (bakery_id) JOIN bakery_head USING (bakery_id)
      WHERE member.user_id = account.id
    ) AS "memberContexts", session.is_push_only AS "isPushOnly"
    FROM session JOIN account ON account.id = session.user_id
    WHERE session.token_hash = $1`;
}

export function createAccountStore(database: Queryable, tables: Tables): AccountStore {
  const sessionQuery = buildSessionQuery(tables);

  /** An upsert with RETURNING always yields one row. */
  async function upsertRow<Row>(text: string, values: unknown[]): Promise<Row> {
    const [row] = await database.query(text, values);
    return row as Row;
  }

  return {
    async incrementCounter(key, now, expiresAt) {
      const { count } = await upsertRow<{ count: number }>(
        `INSERT INTO rate_counter AS counter (key, count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE SET
           count = CASE WHEN counter.expires_at > $2 THEN counter.count + 1 ELSE 1 END,
           expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
         RETURNING count`,
        [key, now, expiresAt]
      );
      return count;
    },

    async decrementCounter(key) {
      await database.query('UPDATE rate_counter SET count = count - 1 WHERE key = $1', [key]);
    },

    async saveSignInCode({ email, codeHash, expiresAt, attemptCount }) {
      await database.query(
        `INSERT INTO sign_in_code (email, code_hash, expires_at, attempt_count)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = $4`,
        [email, codeHash, expiresAt, attemptCount]
      );
    },

    async countSignInAttempt(email) {
      const [code] = await database.query<SignInCode>(
        `UPDATE sign_in_code SET attempt_count = attempt_count + 1 WHERE email = $1
         RETURNING email, code_hash AS "codeHash", expires_at AS "expiresAt",
           attempt_count AS "attemptCount"`,
        [email]
      );
      return code;
    },

    async deleteSignInCode(email, codeHash) {
      const deletedRows = await database.query(
        'DELETE FROM sign_in_code WHERE email = $1 AND code_hash = $2 RETURNING email',
        [email, codeHash]
      );
      return deletedRows.length > 0;
    },

    findOrCreateAccount: (email) =>
      upsertRow<Account>(
        `INSERT INTO account (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = $1
         RETURNING id AS "userId", email`,
        [email]
      ),

    async insertSession(tokenHash, userId, expiresAt) {
      await database.query(
        'INSERT INTO session (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
        [tokenHash, userId, expiresAt]
      );
    },

    async findSession(tokenHash) {
      const [session] = await database.query<Session>(sessionQuery, [tokenHash]);
      return session;
    },

    async extendSession(tokenHash, expiresAt) {
      const text = 'UPDATE session SET expires_at = $2 WHERE token_hash = $1';
      await database.query(text, [tokenHash, expiresAt]);
    },

    async restrictSession(tokenHash) {
      const text = 'UPDATE session SET is_push_only = true WHERE token_hash = $1';
      await database.query(text, [tokenHash]);
    },

    async markPinSession(tokenHash) {
      await database.query('UPDATE session SET has_pin = true WHERE token_hash = $1', [tokenHash]);
    },

    async restrictPinSessions(userId, keptTokenHash) {
      await database.query(
        'UPDATE session SET is_push_only = true WHERE user_id = $1 AND has_pin AND token_hash <> $2',
        [userId, keptTokenHash]
      );
    },

    async deleteSession(tokenHash) {
      await database.query('DELETE FROM session WHERE token_hash = $1', [tokenHash]);
    },

    async saveSyncTime(bakeryId, { memberId, syncedAt }) {
      await database.query(
        `INSERT INTO sync_time (bakery_id, member_id, synced_at) VALUES ($1, $2, $3)
         ON CONFLICT (bakery_id, member_id) DO UPDATE SET synced_at = $3`,
        [bakeryId, memberId, syncedAt]
      );
    },

    listSyncTimes: (bakeryId) =>
      database.query(
        'SELECT member_id AS "memberId", synced_at AS "syncedAt" FROM sync_time WHERE bakery_id = $1',
        [bakeryId]
      ),

    async insertInvite({ bakeryId, id, codeHash, role, outletId, createdBy, expiresAt }) {
      await database.query(
        `INSERT INTO invite (bakery_id, id, code_hash, role, outlet_id, created_by, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)`,
        [bakeryId, id, codeHash, role, outletId, createdBy, expiresAt]
      );
    },

    listInvites: (bakeryId) => database.query(`${INVITE_QUERY} WHERE bakery_id = $1`, [bakeryId]),

    async findInvite(codeHash) {
      const [invite] = await database.query<Invite>(`${INVITE_QUERY} WHERE code_hash = $1`, [
        codeHash,
      ]);
      return invite;
    },
  };
}
