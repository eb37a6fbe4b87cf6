import { idSchema } from '@loafbook/core/schemas';
import {
  pushRequestSchema,
  type PullResponse,
  type PushResponse,
} from '@loafbook/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { authenticateMember, authenticateSender } from '../accounts/authentication';
import { verifyApprovals } from '../approvals/verifyApprovals';
import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import { parseIncomingRecord } from './incomingRecord';
import { pullChanges } from './pull';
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
  const writer = new PushWriter(services, (error, message) =>
    app.log.error({ err: error }, message)
  );
  const queue = new PushQueue(writer);

  app.post('/sync/push', { bodyLimit: PUSH_BODY_LIMIT_BYTES }, async (request) => {
    const receivedAt = services.clock.now();
    const { bakery, member } = await authenticateSender(services, request);
    const { sentAt, records } = parseRequest(pushRequestSchema, request.body);
    const results = await queue.enqueuePush(bakery.id, {
      memberId: member.id,
      sentAt: Date.parse(sentAt),
      receivedAt,
      records: await verifyApprovals(services, member.id, records.map(parseIncomingRecord)),
    });
    await syncTimes.recordSync({ bakery, member });
    return { results } satisfies PushResponse;
  });
}

function registerPullRoute(
  app: FastifyInstance,
  services: Services,
  syncTimes: SyncTimeRecorder
): void {
  const activePolls = new Set<AbortController>();
  app.addHook('preClose', async () => activePolls.forEach((poll) => poll.abort()));

  app.get('/sync', async (request, reply): Promise<PullResponse> => {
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
