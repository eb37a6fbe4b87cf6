// Mails an invite's code. Only its hash is stored, so the request supplies the code.
import { DAY_MS, formatDay, getLocalDay } from '@loafbook/core/calendar';
import { formatInviteCode, type mailInviteRequestSchema } from '@loafbook/core/team/accounts';
import type { z } from 'zod';

import { ApiError } from '../http/apiError';
import { quoteName } from '../mail/quoteName';
import type { Services } from '../services';
import type { Invite, MemberContext } from '../store/accountStore';
import { createInvalidInviteError, requireUnexpiredInvite } from './invites';
import { enforceRateLimit, type RateLimit } from './rateLimits';

const SUBJECT = "You're invited to a bakery on Loafbook";
const SENDER_RATE_LIMIT: RateLimit = { name: 'invite emails', maxCount: 50, windowMs: DAY_MS };
const RECIPIENT_RATE_LIMIT: RateLimit = {
  name: 'invite emails to one address',
  maxCount: 5,
  windowMs: DAY_MS,
};

function composeText({ bakery, member }: MemberContext, invite: Invite, code: string): string {
  const expiryDay = formatDay(getLocalDay(invite.expiresAt, bakery.timeZone), 'withYear');
  return [
    `${quoteName(member.name)} invited you to join ${quoteName(bakery.name)} on Loafbook.`,
    'Open Loafbook, sign in with your email, choose "I was invited" and enter this code:',
    formatInviteCode(code),
    `It works once and expires on ${expiryDay}. If you didn't expect it, ignore this email.`,
  ].join('\n\n');
}

export async function mailInvite(
  services: Services,
  context: MemberContext,
  { code, email }: z.output<typeof mailInviteRequestSchema>
): Promise<void> {
  // Counted before the lookup, so that this route also limits guesses at codes.
  await enforceRateLimit(services, SENDER_RATE_LIMIT, context.member.userId);
  const invite = await requireUnexpiredInvite(services, code);
  if (invite.bakeryId !== context.bakery.id) throw createInvalidInviteError();
  await enforceRateLimit(services, RECIPIENT_RATE_LIMIT, email);

  const text = composeText(context, invite, code);
  try {
    await services.mailer.sendMail({ to: email, subject: SUBJECT, text });
  } catch (cause) {
    throw new ApiError('mail_failed', 'The SMTP server did not accept the invite', { cause });
  }
}
