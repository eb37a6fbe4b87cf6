import { randomUUID } from 'node:crypto';

import { requireRow, type Books } from '@loafbook/core/books/books';
import { DAY_MS, MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { hasPermission } from '@loafbook/core/permissions';
import type {
  createInviteRequestSchema,
  CreateInviteResponse,
  OpenInvite,
  redeemInviteRequestSchema,
  RedeemInviteResponse,
} from '@loafbook/core/team/accounts';
import type { z } from 'zod';

import { CommitBuilder } from '../books/commitBuilder';
import { queryBooks } from '../books/lazyBooks';
import { hashText } from '../hashText';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import type { Account, Invite, MemberContext } from '../store/accountStore';
import { generateCode } from './generateCode';
import { createMember, toMembership } from './memberships';
import { enforceRateLimit, type RateLimit } from './rateLimits';

/** I, L and O are left out because they are misread as digits. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const INVITE_LIFETIME_MS = 7 * DAY_MS;
const REDEEM_RATE_LIMIT: RateLimit = {
  name: 'invite attempts',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export async function createInvite(
  { store, clock }: Services,
  { bakery, member }: MemberContext,
  { role, outletId = null }: z.output<typeof createInviteRequestSchema>
): Promise<CreateInviteResponse> {
  if (outletId) {
    const reader = store.bakeries.getReader(bakery.id);
    const outlet = await queryBooks(reader, (books) => books.getRow('outlet', outletId));
    if (!outlet) throw new ApiError('invalid_request', `outletId: No outlet has id ${outletId}`);
  }
  const id = randomUUID();
  const code = generateCode(CODE_ALPHABET, CODE_LENGTH);
  const expiresAt = toInstant(clock.now() + INVITE_LIFETIME_MS);
  await store.accounts.insertInvite({
    id,
    bakeryId: bakery.id,
    codeHash: hashText(code),
    role,
    outletId,
    createdBy: member.userId,
    expiresAt,
  });
  return { id, code, expiresAt };
}

export function createInvalidInviteError(): ApiError {
  return new ApiError('invalid_invite', 'The invite is unknown, expired, revoked or already used');
}

export async function requireUnexpiredInvite(
  { store, clock }: Services,
  code: string
): Promise<Invite> {
  const invite = await store.accounts.findInvite(hashText(code));
  if (!invite || Date.parse(invite.expiresAt) <= clock.now()) throw createInvalidInviteError();
  return invite;
}

/** Without this check, a removed Owner could return with a code that they created earlier. */
function isInviterAuthorized(books: Books, invite: Invite): boolean {
  const [inviter] = books.findRows('member', 'userId', invite.createdBy);
  return inviter !== undefined && inviter.active && hasPermission(inviter, 'manageTeam');
}

/** Lists the newest invite first. */
export async function listOpenInvites(
  { store, clock }: Services,
  bakeryId: string
): Promise<OpenInvite[]> {
  const invites = await store.accounts.listInvites(bakeryId);
  const openInvites = await queryBooks(store.bakeries.getReader(bakeryId), (books) =>
    invites.filter(
      (invite) => Date.parse(invite.expiresAt) > clock.now() && isInviterAuthorized(books, invite)
    )
  );
  return sortBy(openInvites, (invite) => -Date.parse(invite.expiresAt)).map(
    ({ id, role, outletId, createdBy, expiresAt }) => ({ id, role, outletId, createdBy, expiresAt })
  );
}

/** Takes the bakery's lock, so that an invite is either revoked or redeemed, never both. */
export async function revokeInvite(
  { store }: Services,
  bakeryId: string,
  inviteId: string
): Promise<void> {
  const isDeleted = await store.bakeries.runTransaction(bakeryId, (transaction) =>
    transaction.deleteInvite(inviteId)
  );
  if (!isDeleted) throw createInvalidInviteError();
}

export async function redeemInvite(
  services: Services,
  account: Account,
  { code, memberName }: z.output<typeof redeemInviteRequestSchema>
): Promise<RedeemInviteResponse> {
  const { store, clock } = services;
  await enforceRateLimit(services, REDEEM_RATE_LIMIT, account.userId);
  const invite = await requireUnexpiredInvite(services, code);

  return store.bakeries.runTransaction(invite.bakeryId, async (transaction) => {
    const { isAuthorized, isMember, bakery } = await queryBooks(transaction, (books) => ({
      isAuthorized: isInviterAuthorized(books, invite),
      isMember: books.findRows('member', 'userId', account.userId).length > 0,
      bakery: requireRow(books, 'bakery', invite.bakeryId),
    }));
    if (!isAuthorized) throw createInvalidInviteError();
    if (isMember) throw new ApiError('already_a_member', 'The account is already in the bakery');
    if (!(await transaction.deleteInvite(invite.id))) throw createInvalidInviteError();

    const member = createMember(account, invite, memberName);
    const builder = new CommitBuilder(transaction.head.position, toInstant(clock.now()));
    builder.addChanges([{ kind: 'member', id: member.id, row: member }]);
    await transaction.writeCommit(builder.buildCommit());
    return toMembership(bakery, member);
  });
}
