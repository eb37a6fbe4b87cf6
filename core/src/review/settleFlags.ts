import { z } from 'zod';

import { hasPermission } from '../permissions';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createLinesSchema, idSchema } from '../schemas';
import type { Member } from '../team/tables';
import type { ReviewFlag } from './tables';

/**
 * `recordFlags` are all the flags of one record. A Manager cannot settle a record that they made or
 * approved, because it would leave Review before anyone else had seen it.
 */
export function canSettleFlags(member: Member, recordFlags: readonly ReviewFlag[]): boolean {
  const isOwnRecord = recordFlags.some(
    ({ userId, reason }) =>
      userId === member.userId ||
      (reason.code === 'override' && reason.approvedBy === member.userId)
  );
  return hasPermission(member, isOwnRecord ? 'settleOwnFlags' : 'supervise');
}

export const settleFlags = defineRecord({
  permission: 'supervise',
  requiresCurrentAccess: true,
  schema: z.object({ flagIds: createLinesSchema(idSchema) }),

  checkAndMove({ books, author, at }, { flagIds }) {
    for (const flagId of flagIds) {
      // A device may have raised a flag that the server, with newer books, did not.
      const flag = books.getRow('reviewFlag', flagId);
      if (flag?.settledAt !== null) continue;
      if (!canSettleFlags(author, books.findRows('reviewFlag', 'recordId', flag.recordId))) {
        throw new Refusal('forbidden', { role: author.role, permission: 'settleOwnFlags' });
      }
      books.putRow('reviewFlag', { ...flag, settledAt: at, settledBy: author.userId });
    }
  },
});
