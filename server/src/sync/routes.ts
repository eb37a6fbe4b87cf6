import { idSchema } from '@loafbook/core/schemas';
import type { PullResponse } from '@loafbook/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { authenticateMember, authenticateSender } from '../accounts/authentication';
import { parseRequest } from '../http/apiError';
import { createErrorLogger } from '../logger';
import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';
import { pullChanges } from './pull';
import { pushRecords } from './push';
import { PushQueue } from './pushQueue';
import { PushWriter } from './pushWriter';
import { SyncTimeRecorder } from './syncTimeRecorder';

const PUSH_BODY_LIMIT_BYTES = 4 * 1024 * 1024;
const MAX_WAIT_SECONDS = 120;

const pullQuerySchema = z.object({
  since: z.string().optional(),
  wait: z.coerce.number().min(0).default(0),
  oldestQueuedId: idSchema.optional(),
});

function registerPushRoute(
  app: FastifyInstance,
  services: Services,
  syncTimes: SyncTimeRecorder
): void {
  const queue = new PushQueue(new PushWriter(services, createErrorLogger(app.log)));

  app.post('/sync/push', { bodyLimit: PUSH_BODY_LIMIT_BYTES }, async (request) => {
    const authenticateRequest = async (): Promise<MemberContext> => {
      const context = await authenticateSender(services, request);
      await syncTimes.recordSync(context);
      return context;
    };
    return pushRecords(services, queue, authenticateRequest, request.body);
  });
}

function registerPullRoute(
  app: FastifyInstance,
  services: Services,
  syncTimes: SyncTimeRecorder
): void {
  const activePolls = new Set<AbortController>();
  app.addHook('preClose', async () => activePolls.forEach((poll) => poll.abort()));

  // Helmet's headers protect documents, and would be half of an idle device's traffic.
  app.get('/sync', { helmet: false }, async (request, reply): Promise<PullResponse> => {
    reply.header('X-Content-Type-Options', 'nosniff');
    const query = parseRequest(pullQuerySchema, request.query);
    const poll = new AbortController();
    const timer = setTimeout(() => poll.abort(), Math.min(query.wait, MAX_WAIT_SECONDS) * 1000);
    reply.raw.once('close', () => poll.abort());
    activePolls.add(poll);
    try {
      return await pullChanges(
        services,
        async () => {
          const context = await authenticateMember(services, request);
          await syncTimes.recordSync(context);
          return context;
        },
        query,
        poll.signal
      );
    } finally {
      clearTimeout(timer);
      activePolls.delete(poll);
    }
  });
}

export function registerSyncRoutes(app: FastifyInstance, services: Services): void {
  const syncTimes = new SyncTimeRecorder(services);
  registerPushRoute(app, services, syncTimes);
  registerPullRoute(app, services, syncTimes);
}
