import { randomUUID } from 'node:crypto';

import { signApproval, type Approval, type ApprovalRequest } from '@loafbook/core/records/approval';
import { canApprove } from '@loafbook/core/records/override';

import { queryBooks } from '../books/lazyBooks';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';
import { registerApprovalKey } from './keys';
import { requireCorrectPin } from './pins';

/** Checks a Manager's PIN, then signs the caller's record with a key that only the server has. */
export async function createApproval(
  services: Services,
  { bakery, member: author }: MemberContext,
  { approverId, pin, record }: ApprovalRequest
): Promise<Approval> {
  const reader = services.store.bakeries.getReader(bakery.id);
  const approver = await queryBooks(reader, (books) => books.getRow('member', approverId));
  if (!approver || !canApprove(approver)) {
    throw new ApiError('not_an_approver', `Member ${approverId} is not an active Owner or Manager`);
  }
  await requireCorrectPin(services, { memberId: approverId, requesterId: author.id, pin });
  const key = await registerApprovalKey(services, approver.userId, randomUUID());
  return signApproval(key, author.id, record);
}
