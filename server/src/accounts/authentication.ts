// Resolves a request's headers to an account, and to a member of one bakery.
import { hasPermission, type Permission } from '@loafbook/core/permissions';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import type { MemberContext, Session } from '../store/accountStore';
import { listActiveContexts } from './memberships';
import { requireSession } from './sessions';

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError('invalid_token', 'Expected "Authorization: Bearer TOKEN"');
  return token;
}

export async function authenticateAccount(
  services: Services,
  request: FastifyRequest
): Promise<Session> {
  const session = await requireSession(services, getBearerToken(request));
  if (session.isPushOnly && request.routeOptions.url !== '/sync/push') {
    throw new ApiError('token_restricted', 'The bearer token is signed out and can only push');
  }
  return session;
}

/** Routes take their bakery id from this function alone, which keeps bakeries isolated. */
function selectContext(contexts: MemberContext[], request: FastifyRequest): MemberContext {
  const bakeryId = request.headers['x-bakery-id']?.toString().toLowerCase();
  const matches = contexts.filter(({ bakery }) => !bakeryId || bakery.id === bakeryId);
  const activeMatches = matches.filter(({ member }) => member.active);
  const [context, ...otherContexts] = activeMatches.length > 0 ? activeMatches : matches;
  if (!context) {
    throw new ApiError('not_a_member', 'The account is not an active member of the bakery');
  }
  if (otherContexts.length > 0) {
    throw new ApiError('bakery_required', 'The account is in several bakeries; set X-Bakery-Id');
  }
  return context;
}

export async function authenticateMember(
  services: Services,
  request: FastifyRequest
): Promise<MemberContext> {
  return selectContext(listActiveContexts(await authenticateAccount(services, request)), request);
}

/** Also admits a deactivated member, whose records are held for Review. For pushes only. */
export async function authenticateSender(
  services: Services,
  request: FastifyRequest
): Promise<MemberContext> {
  return selectContext((await authenticateAccount(services, request)).memberContexts, request);
}

export async function authorizeMember(
  services: Services,
  request: FastifyRequest,
  permission: Permission
): Promise<MemberContext> {
  const context = await authenticateMember(services, request);
  if (!hasPermission(context.member, permission)) {
    const message = `Role "${context.member.role}" lacks the permission "${permission}"`;
    throw new ApiError('forbidden', message);
  }
  return context;
}
