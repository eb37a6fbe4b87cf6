import { DAY_MS, HOUR_MS, toInstant } from '@loafbook/core/calendar';
import type { FastifyInstance } from 'fastify';

import type { Services } from './services';

/** A device that is further behind than this starts again from a snapshot. */
export const LOG_RETENTION_MS = 7 * DAY_MS;

export function deleteExpiredData({ store, clock }: Omit<Services, 'mailer'>): Promise<void> {
  const now = clock.now();
  return store.deleteExpired(toInstant(now), toInstant(now - LOG_RETENTION_MS));
}

/** Runs at start and then hourly, until the server closes. */
export function scheduleCleanup(app: FastifyInstance, services: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let lastRun: Promise<void> | undefined;

  function startCleanup(): void {
    lastRun = deleteExpiredData(services).catch((error: unknown) => {
      app.log.error({ err: error }, 'Deleting expired data failed');
    });
  }

  app.addHook('onReady', async () => {
    startCleanup();
    timer = setInterval(startCleanup, HOUR_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
