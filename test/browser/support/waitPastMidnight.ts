import { setTimeout as sleep } from 'node:timers/promises';

import { DEFAULT_TIME_ZONE, getLocalDay, MINUTE_MS, toInstant } from '@loafbook/core/calendar';

/** Longer than any one test takes. */
const MARGIN_MS = MINUTE_MS;

/** Waits if the bakery's day is about to end, which would reset today's figures during a test. */
export async function waitPastMidnight() {
  const now = Date.now();
  const startDay = getLocalDay(toInstant(now), DEFAULT_TIME_ZONE);
  const endDay = getLocalDay(toInstant(now + MARGIN_MS), DEFAULT_TIME_ZONE);
  if (startDay !== endDay) await sleep(MARGIN_MS);
}
