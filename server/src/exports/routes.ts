import type { ExportLink } from '@loafbook/core/exports/protocol';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ZipFile } from 'yazl';
import { z } from 'zod';

import { authorizeMember } from '../accounts/authentication';
import { ApiError, parseRequest } from '../http/apiError';
import type { Services } from '../services';
import type { BakeryReader } from '../store/bakeryStore';
import type { ExportTicket } from '../store/exportStore';
import { issueTicket, redeemTicket } from './tickets';
import { writeArchive } from './writeArchive';

/** Each download holds one of the pool's connections, which sync needs too. */
const MAX_CONCURRENT_DOWNLOADS = 3;
const IDLE_TIMEOUT_MS = 60_000;

const paramsSchema = z.object({ token: z.string() });

export function registerExportRoutes(app: FastifyInstance, services: Services): void {
  const activeReplies = new Set<FastifyReply>();

  function requireCapacity(): void {
    if (activeReplies.size >= MAX_CONCURRENT_DOWNLOADS) {
      throw new ApiError('export_in_progress', `${activeReplies.size} downloads are running`);
    }
  }

  async function readExclusively(
    bakeryId: string,
    callback: (reader: BakeryReader) => Promise<void>
  ): Promise<void> {
    if (!(await services.store.exports.readExclusively(bakeryId, callback))) {
      throw new ApiError('export_in_progress', "The bakery's data is already being downloaded");
    }
  }

  async function sendArchive(reply: FastifyReply, ticket: ExportTicket): Promise<void> {
    const zip = new ZipFile();
    const disconnection = new AbortController();
    if (reply.raw.destroyed) return;
    reply.raw.once('close', () => disconnection.abort());
    reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
    let isStreaming = false;
    try {
      await readExclusively(ticket.bakeryId, (reader) => {
        isStreaming = true;
        void reply
          .type('application/zip')
          .header('Content-Disposition', `attachment; filename="${ticket.fileName}"`)
          .send(zip.outputStream);
        return writeArchive(zip, reader, disconnection.signal);
      });
      zip.end();
    } catch (error) {
      if (!isStreaming) throw error;
      if (!disconnection.signal.aborted) reply.log.error({ err: error }, 'A data export failed');
      // The status has been sent, so only a broken connection tells the client of the failure.
      reply.raw.destroy();
    }
  }

  // A download can last minutes, which would delay the shutdown.
  app.addHook('preClose', async () => {
    for (const reply of activeReplies) reply.raw.destroy();
  });

  app.post('/exports', async (request): Promise<ExportLink> => {
    const context = await authorizeMember(services, request, 'manageBakery');
    // Refuses early, because the app cannot read the response to a browser's download.
    requireCapacity();
    await readExclusively(context.bakery.id, async () => undefined);
    return issueTicket(services, context);
  });

  // A HEAD request would consume the ticket.
  app.get('/exports/:token/bakery.zip', { exposeHeadRoute: false }, async (request, reply) => {
    const ticket = await redeemTicket(services, parseRequest(paramsSchema, request.params).token);
    requireCapacity();
    activeReplies.add(reply);
    await sendArchive(reply, ticket).finally(() => activeReplies.delete(reply));
    return reply;
  });
}
