import type { FastifyInstance } from 'fastify';

import { createErrorLogger } from './logger';
import type { ErrorLogger } from './services';

export interface JobContext {
  logError: ErrorLogger;
  /** Aborts when the server closes. */
  signal: AbortSignal;
}

interface Job {
  name: string;
  intervalMs: number;
  run(context: JobContext): Promise<void>;
}

/** Runs `job` at start and then at its interval, until the server closes. Runs never overlap. */
export function scheduleJob(app: FastifyInstance, job: Job): void {
  const shutdown = new AbortController();
  const logError = createErrorLogger(app.log);
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun ??= job
      .run({ logError, signal: shutdown.signal })
      .catch((error: unknown) => logError(error, `${job.name} failed`))
      .finally(() => {
        currentRun = undefined;
      });
  }

  app.addHook('onReady', async () => {
    startRun();
    timer = setInterval(startRun, job.intervalMs);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    shutdown.abort();
    await currentRun;
  });
}
