// A browser's download cannot send a bearer token, so its URL carries a single-use ticket.
import { getLocalDay, MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import type { ExportLink } from '@loafbook/core/exports/protocol';
import { hasPermission } from '@loafbook/core/permissions';

import { queryBooks } from '../books/lazyBooks';
import { generateToken } from '../generateToken';
import { hashText } from '../hashText';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';
import type { ExportTicket } from '../store/exportStore';

const TICKET_LIFETIME_MS = MINUTE_MS;

export async function issueTicket(
  { store, clock }: Services,
  { bakery, member }: MemberContext
): Promise<ExportLink> {
  const token = generateToken();
  const fileName = `Loafbook ${getLocalDay(toInstant(clock.now()), bakery.timeZone)}.zip`;
  await store.exports.saveTicket({
    tokenHash: hashText(token),
    bakeryId: bakery.id,
    memberId: member.id,
    fileName,
    expiresAt: toInstant(clock.now() + TICKET_LIFETIME_MS),
  });
  return { url: `/exports/${token}/bakery.zip`, fileName };
}

export async function redeemTicket(
  { store, clock }: Services,
  token: string
): Promise<ExportTicket> {
  const ticket = await store.exports.consumeTicket(hashText(token));
  if (!ticket || Date.parse(ticket.expiresAt) <= clock.now()) {
    throw new ApiError('not_found', 'The download link is unknown, expired or already used');
  }
  const member = await queryBooks(store.bakeries.getReader(ticket.bakeryId), (books) =>
    books.getRow('member', ticket.memberId)
  );
  if (!member?.active || !hasPermission(member, 'manageBakery')) {
    throw new ApiError('forbidden', 'The member who requested the link is no longer an Owner');
  }
  return ticket;
}
