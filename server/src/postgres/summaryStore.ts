import type { SummaryDelivery, SummaryStore } from '../store/summaryStore';
import type { Queryable } from './database';

export function createSummaryStore(database: Queryable): SummaryStore {
  return {
    listSchedules: () =>
      database.query(
        `SELECT id AS "bakeryId", time_zone AS "timeZone", summary_hour AS hour,
           summary_start_day AS "startDay",
           (SELECT max(day) FROM summary_delivery WHERE bakery_id = bakery.id) AS "lastQueuedDay"
         FROM bakery WHERE summary_hour IS NOT NULL`
      ),

    async enqueueDeliveries(bakeryId, day, memberIds, now) {
      await database.query(
        `INSERT INTO summary_delivery (bakery_id, day, member_id, next_attempt_at)
         SELECT $1, $2, member_id, $4 FROM unnest($3::uuid[]) AS member_id ORDER BY member_id
         ON CONFLICT DO NOTHING`,
        [bakeryId, day, memberIds, now]
      );
    },

    async claimDelivery(now, retryAt) {
      const [delivery] = await database.query<SummaryDelivery>(
        `UPDATE summary_delivery SET next_attempt_at = $2
         WHERE (bakery_id, day, member_id) = (
           SELECT bakery_id, day, member_id FROM summary_delivery WHERE next_attempt_at <= $1
           ORDER BY next_attempt_at, day LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING bakery_id AS "bakeryId", day, member_id AS "memberId"`,
        [now, retryAt]
      );
      return delivery;
    },

    async completeDelivery({ bakeryId, day, memberId }) {
      await database.query(
        `UPDATE summary_delivery SET next_attempt_at = NULL
         WHERE bakery_id = $1 AND day = $2 AND member_id = $3`,
        [bakeryId, day, memberId]
      );
    },
  };
}
