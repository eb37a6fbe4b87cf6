// Sign-in by a mailed code. Accounts are read only after a correct code, so no earlier response
// can reveal whether one exists.
import { DAY_MS, MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import { SIGN_IN_CODE_LENGTH, type SignInResponse } from '@loafbook/core/team/accounts';

import { hashText } from '../hashText';
import { ApiError } from '../http/apiError';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { generateCode } from './generateCode';
import { listMemberships } from './memberships';
import { enforceRateLimit, type RateLimit } from './rateLimits';
import { createSession, requireSession } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODE_RATE_LIMITS: RateLimit[] = [
  { name: 'sign-in codes', maxCount: 10, windowMs: 15 * MINUTE_MS },
  { name: 'sign-in codes', maxCount: 30, windowMs: DAY_MS },
];

function hashSignInCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}

function composeCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Loafbook sign-in code`,
    text: [
      `Enter ${code} in Loafbook to sign in.`,
      `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function sendSignInCode(services: Services, email: string): Promise<void> {
  const { store, mailer, clock } = services;
  for (const limit of CODE_RATE_LIMITS) await enforceRateLimit(services, limit, email);

  // The mail goes first, so that a failure to send leaves the previous code valid.
  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  try {
    await mailer.sendMail(composeCodeMail(email, code));
  } catch (cause) {
    throw new ApiError('mail_failed', 'The SMTP server did not accept the message', { cause });
  }
  await store.accounts.saveSignInCode({
    email,
    codeHash: hashSignInCode(email, code),
    expiresAt: toInstant(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    attemptCount: 0,
  });
}

async function consumeSignInCode(
  { store, clock }: Services,
  email: string,
  code: string
): Promise<boolean> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const storedCode = await store.accounts.countSignInAttempt(email);
  if (!storedCode || storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) return false;
  if (Date.parse(storedCode.expiresAt) <= clock.now()) return false;
  return store.accounts.deleteSignInCode(email, hashSignInCode(email, code));
}

export async function signInWithCode(
  services: Services,
  email: string,
  code: string
): Promise<SignInResponse> {
  if (!(await consumeSignInCode(services, email, code))) {
    throw new ApiError('invalid_code', 'code is incorrect, expired or already used');
  }
  const { userId } = await services.store.accounts.findOrCreateAccount(email);
  const token = await createSession(services, userId);
  return { token, userId, memberships: listMemberships(await requireSession(services, token)) };
}
