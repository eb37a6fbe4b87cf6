import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { DAY_MS, toInstant } from '@loafbook/core/calendar';
import type { Member } from '@loafbook/core/team/tables';

import { hashText } from '../hashText';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';

const SALT_BYTES = 16;
const DIGEST_BYTES = 32;

/** Gives one member a chance of 1 in 1,000 a year of guessing a PIN. */
export const MAX_WRONG_PIN_COUNT = 10;
const WRONG_PIN_WINDOW_MS = 365 * DAY_MS;

const computeDigest = promisify<string, Buffer, number, Buffer>(scrypt);

export interface PinAttempt {
  /** The member who owns the PIN. */
  memberId: string;
  /** The member whose session submitted it. */
  requesterId: string;
  pin: string;
}

/** Returns the salt followed by the scrypt digest, in base64url. */
async function createPinHash(pin: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const digest = await computeDigest(pin, salt, DIGEST_BYTES);
  return Buffer.concat([salt, digest]).toString('base64url');
}

function parsePinHash(pinHash: string): { salt: Buffer; digest: Buffer } {
  const bytes = Buffer.from(pinHash, 'base64url');
  return { salt: bytes.subarray(0, SALT_BYTES), digest: bytes.subarray(SALT_BYTES) };
}

async function matchesPinHash(pin: string, pinHash: string): Promise<boolean> {
  const { salt, digest } = parsePinHash(pinHash);
  return timingSafeEqual(await computeDigest(pin, salt, DIGEST_BYTES), digest);
}

/**
 * Sets the PIN from the session of `token`. Devices check a PIN against their own copy, so a
 * different PIN signs out every other session that has one.
 */
export async function setPin(
  { store }: Services,
  member: Member,
  token: string,
  pin: string
): Promise<void> {
  const tokenHash = hashText(token);
  const previousHash = await store.approvals.findPinHash(member.id);
  // This precedes the save, so that a retry after a failure still detects the change.
  if (previousHash && !(await matchesPinHash(pin, previousHash))) {
    await store.accounts.restrictPinSessions(member.userId, tokenHash);
  }
  await store.accounts.markPinSession(tokenHash);
  await store.approvals.savePinHash(member.id, await createPinHash(pin));
}

/**
 * Throws unless the PIN is correct. Wrong attempts are counted by requester, so that one member
 * cannot lock out the others, and by salt, so that setting a PIN restarts the count.
 */
export async function requireCorrectPin(
  { store, clock }: Services,
  { memberId, requesterId, pin }: PinAttempt
): Promise<void> {
  const pinHash = await store.approvals.findPinHash(memberId);
  if (!pinHash) throw new ApiError('pin_not_set', `Member ${memberId} has not set a PIN`);
  const { salt } = parsePinHash(pinHash);

  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const now = clock.now();
  const counterKey = `wrong PINs:${requesterId}:${salt.toString('hex')}`;
  const expiresAt = toInstant(now + WRONG_PIN_WINDOW_MS);
  const count = await store.accounts.incrementCounter(counterKey, toInstant(now), expiresAt);
  if (count > MAX_WRONG_PIN_COUNT) {
    const message = `The limit is ${MAX_WRONG_PIN_COUNT} wrong attempts until a new PIN is set`;
    throw new ApiError('pin_locked', message);
  }
  if (!(await matchesPinHash(pin, pinHash))) {
    throw new ApiError('wrong_pin', `pin is not the PIN of member ${memberId}`);
  }
  // A reset to zero would allow a few more guesses after every real approval.
  await store.accounts.decrementCounter(counterKey);
}
