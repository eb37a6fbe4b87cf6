import { MINUTE_MS } from '@loafbook/core/calendar';
import {
  createBakeryRequestSchema,
  createInviteRequestSchema,
  redeemInviteRequestSchema,
  signInRequestSchema,
  signOutRequestSchema,
} from '@loafbook/core/team/accounts';
import type { FastifyInstance } from 'fastify';

import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import { authenticateAccount, authorizeMember, getBearerToken } from './authentication';
import { createBakery } from './createBakery';
import { createInvite, redeemInvite } from './invites';
import { listMemberships } from './memberships';
import { restrictSession, revokeSession } from './sessions';
import { sendSignInCode, signInWithCode } from './signIn';

/** High, because a factory's Wi-Fi or a mobile carrier's NAT puts many users on one address. */
export const ADDRESS_RATE_LIMIT = { max: 2000, timeWindow: 5 * MINUTE_MS };

export function registerAccountRoutes(app: FastifyInstance, services: Services): void {
  const config = { rateLimit: ADDRESS_RATE_LIMIT };

  app.post('/auth/sign-in', { config }, async (request, reply) => {
    const { email, code } = parseRequest(signInRequestSchema, request.body);
    if (code !== undefined) return signInWithCode(services, email, code);
    await sendSignInCode(services, email);
    return reply.status(202).send({});
  });

  app.post('/auth/sign-out', async (request, reply) => {
    const { pushOnly } = parseRequest(signOutRequestSchema, request.body ?? {});
    const endSession = pushOnly ? restrictSession : revokeSession;
    await endSession(services, getBearerToken(request));
    return reply.status(204).send();
  });

  app.get('/memberships', async (request) => {
    return { memberships: listMemberships(await authenticateAccount(services, request)) };
  });

  app.post('/bakeries', { config }, async (request) => {
    const account = await authenticateAccount(services, request);
    return createBakery(services, account, parseRequest(createBakeryRequestSchema, request.body));
  });

  app.post('/invites', { config }, async (request) => {
    const context = await authorizeMember(services, request, 'manageTeam');
    return createInvite(services, context, parseRequest(createInviteRequestSchema, request.body));
  });

  app.post('/invites/redeem', { config }, async (request) => {
    const account = await authenticateAccount(services, request);
    return redeemInvite(services, account, parseRequest(redeemInviteRequestSchema, request.body));
  });
}
