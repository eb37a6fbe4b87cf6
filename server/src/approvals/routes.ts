import { approvalRequestSchema } from '@loafbook/core/records/approval';
import { setPinRequestSchema } from '@loafbook/core/team/pin';
import type { FastifyInstance } from 'fastify';

import { authenticateMember, getBearerToken } from '../accounts/authentication';
import { ADDRESS_RATE_LIMIT } from '../accounts/routes';
import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import { createApproval } from './createApproval';
import { setPin } from './pins';

/** Fits the largest valid record. */
const APPROVAL_BODY_LIMIT_BYTES = 64 * 1024;

export function registerApprovalRoutes(app: FastifyInstance, services: Services): void {
  const config = { rateLimit: ADDRESS_RATE_LIMIT };

  app.post('/auth/pin', { config }, async (request, reply) => {
    const { member } = await authenticateMember(services, request);
    const { pin } = parseRequest(setPinRequestSchema, request.body);
    await setPin(services, member, getBearerToken(request), pin);
    return reply.status(204).send();
  });

  app.post('/approvals', { config, bodyLimit: APPROVAL_BODY_LIMIT_BYTES }, async (request) => {
    const context = await authenticateMember(services, request);
    return createApproval(services, context, parseRequest(approvalRequestSchema, request.body));
  });
}
