import { DAY_MS, toInstant } from '@loafbook/core/calendar';

import { registerApprovalKey } from '../approvals/keys';
import { generateToken } from '../generateToken';
import { hashText } from '../hashText';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import type { Session } from '../store/accountStore';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** Extending a session on every request would add a write to every read. */
const MIN_EXTENSION_MS = DAY_MS;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(services: Services, userId: string): Promise<string> {
  const { store, clock } = services;
  const token = generateToken();
  const expiresAt = toInstant(clock.now() + SESSION_IDLE_TIMEOUT_MS);
  await store.accounts.insertSession(hashText(token), userId, expiresAt);
  await registerApprovalKey(services, userId, token);
  return token;
}

export async function requireSession(services: Services, token: string): Promise<Session> {
  const { store, clock } = services;
  const now = clock.now();
  const tokenHash = hashText(token);
  const session = await store.accounts.findSession(tokenHash);
  if (!session || Date.parse(session.expiresAt) <= now) {
    throw new ApiError('invalid_token', 'The bearer token is unknown, expired or revoked');
  }
  const extendedExpiry = now + SESSION_IDLE_TIMEOUT_MS;
  if (extendedExpiry - Date.parse(session.expiresAt) >= MIN_EXTENSION_MS) {
    await registerApprovalKey(services, session.userId, token);
    await store.accounts.extendSession(tokenHash, toInstant(extendedExpiry));
  }
  return session;
}

/** Irreversible. The token stays the same, so the request is safe to repeat. */
export function restrictSession({ store }: Services, token: string): Promise<void> {
  return store.accounts.restrictSession(hashText(token));
}

export function revokeSession({ store }: Services, token: string): Promise<void> {
  return store.accounts.deleteSession(hashText(token));
}
