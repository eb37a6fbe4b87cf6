// What the Team screen reads and changes outside sync: open invites and sync times.
import { idSchema } from '@loafbook/core/schemas';
import { mailInviteRequestSchema } from '@loafbook/core/team/accounts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import { authorizeMember } from './authentication';
import { listOpenInvites, revokeInvite } from './invites';
import { mailInvite } from './mailInvite';

const revokeInviteRequestSchema = z.object({ inviteId: idSchema });

export function registerTeamRoutes(app: FastifyInstance, services: Services): void {
  app.get('/invites', async (request) => {
    const { bakery } = await authorizeMember(services, request, 'manageTeam');
    return { invites: await listOpenInvites(services, bakery.id) };
  });

  app.post('/invites/revoke', async (request, reply) => {
    const { bakery } = await authorizeMember(services, request, 'manageTeam');
    const { inviteId } = parseRequest(revokeInviteRequestSchema, request.body);
    await revokeInvite(services, bakery.id, inviteId);
    return reply.status(204).send();
  });

  app.post('/invites/mail', async (request, reply) => {
    const context = await authorizeMember(services, request, 'manageTeam');
    await mailInvite(services, context, parseRequest(mailInviteRequestSchema, request.body));
    return reply.status(202).send({});
  });

  app.get('/members/sync-times', async (request) => {
    const { bakery } = await authorizeMember(services, request, 'supervise');
    return { syncTimes: await services.store.accounts.listSyncTimes(bakery.id) };
  });
}
