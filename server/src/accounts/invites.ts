import { randomUUID } from 'node:crypto';

import { requireRow } from '@loafbook/core/books/books';
import { DAY_MS, MINUTE_MS, toInstant, type Instant } from '@loafbook/core/calendar';
import type {
  createInviteRequestSchema,
  redeemInviteRequestSchema,
  RedeemInviteResponse,
} from '@loafbook/core/team/accounts';
import type { z } from 'zod';

import { CommitBuilder } from '../books/commitBuilder';
import { queryBooks } from '../books/lazyBooks';
import { hashText } from '../hashText';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import type { Account, MemberContext } from '../store/accountStore';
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
): Promise<{ code: string; expiresAt: Instant }> {
  if (outletId) {
    const reader = store.bakeries.getReader(bakery.id);
    const outlet = await queryBooks(reader, (books) => books.getRow('outlet', outletId));
    if (!outlet) throw new ApiError('invalid_request', `outletId: No outlet has id ${outletId}`);
  }
  const code = generateCode(CODE_ALPHABET, CODE_LENGTH);
  const expiresAt = toInstant(clock.now() + INVITE_LIFETIME_MS);
  await store.accounts.insertInvite({
    id: randomUUID(),
    bakeryId: bakery.id,
    codeHash: hashText(code),
    role,
    outletId,
    createdBy: member.userId,
    expiresAt,
  });
  return { code, expiresAt };
}

function createInvalidInviteError(): ApiError {
  return new ApiError('invalid_invite', 'code is unknown, expired or already used');
}

export async function redeemInvite(
  services: Services,
  account: Account,
  { code, memberName }: z.output<typeof redeemInviteRequestSchema>
): Promise<RedeemInviteResponse> {
  const { store, clock } = services;
  await enforceRateLimit(services, REDEEM_RATE_LIMIT, account.userId);
  const invite = await store.accounts.findInvite(hashText(code));
  if (!invite || Date.parse(invite.expiresAt) <= clock.now()) throw createInvalidInviteError();

  return store.bakeries.runTransaction(invite.bakeryId, async (transaction) => {
    const { isMember, bakery } = await queryBooks(transaction, (books) => ({
      isMember: books.findRows('member', 'userId', account.userId).length > 0,
      bakery: requireRow(books, 'bakery', invite.bakeryId),
    }));
    if (isMember) throw new ApiError('already_a_member', 'The account is already in the bakery');
    if (!(await transaction.deleteInvite(invite.id))) throw createInvalidInviteError();

    const member = createMember(account, invite, memberName);
    const builder = new CommitBuilder(transaction.head.position, toInstant(clock.now()));
    builder.addChanges([{ kind: 'member', id: member.id, row: member }]);
    await transaction.writeCommit(builder.buildCommit());
    return toMembership(bakery, member);
  });
}
