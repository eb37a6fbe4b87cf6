import { DAY_MS, toInstant } from '@loafbook/core/calendar';

import type { Services } from './services';

/** A device that is further behind than this starts again from a snapshot. */
export const LOG_RETENTION_MS = 7 * DAY_MS;

export function deleteExpiredData({ store, clock }: Omit<Services, 'mailer'>): Promise<void> {
  const now = clock.now();
  return store.deleteExpired(toInstant(now), toInstant(now - LOG_RETENTION_MS));
}
