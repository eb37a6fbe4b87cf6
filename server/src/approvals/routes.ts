import { setPinRequestSchema } from '@loafbook/core/team/pin';
import type { FastifyInstance } from 'fastify';

import { authenticateMember } from '../accounts/authentication';
import { ADDRESS_RATE_LIMIT } from '../accounts/routes';
import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import { setPin } from './pins';

export function registerApprovalRoutes(app: FastifyInstance, services: Services): void {
  const config = { rateLimit: ADDRESS_RATE_LIMIT };

  app.post('/auth/pin', { config }, async (request, reply) => {
    const { member } = await authenticateMember(services, request);
    await setPin(services, member.id, parseRequest(setPinRequestSchema, request.body).pin);
    return reply.status(204).send();
  });
}
