import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';
import { findFormerAccess } from '../team/formerAccess';
import type { Member } from '../team/tables';
import { isHeld } from './heldRecords';
import type { Rejection } from './tables';

/**
 * A refused record gets the access of the member who accepts it. Held records are accepted in bulk,
 * so they keep their author's access, limited to that of the member who accepts them.
 */
function getDelegatedAuthor(
  { books, author: approver }: RuleContext,
  rejection: Rejection
): Member {
  const [author] = books.findRows('member', 'userId', rejection.userId);
  if (!author) throw new Refusal('not_found', { kind: 'member', id: rejection.userId });

  const ownAccess =
    findFormerAccess(books, { author, at: rejection.createdAt, isLate: () => true }) ?? author;
  const { role, outletId } = isHeld(rejection) && ownAccess.role !== 'owner' ? ownAccess : approver;
  return { ...author, role, outletId, active: true };
}

/**
 * Enters a refused or held record again on a Manager's authority. It keeps its id, time, device and
 * author, so the records that depend on it can be accepted after it.
 */
export const acceptRejection = defineRecord({
  permission: 'supervise',
  requiresCurrentAccess: true,
  schema: z.object({ rejectionId: idSchema }),

  checkAndMove({ books, author, at }, { rejectionId }) {
    const rejection = requireRow(books, 'rejection', rejectionId);
    if (rejection.outcome === 'accepted') return;
    if (rejection.outcome === 'dismissed')
      throw new Refusal('already_settled', { id: rejectionId });
    books.putRow('rejection', {
      ...rejection,
      outcome: 'accepted',
      settledAt: at,
      settledBy: author.userId,
    });
  },

  getDelegatedRecord(context) {
    // No row is written when another Manager accepted the record first.
    const [rejection] = context.books.listWrittenRows('rejection');
    if (!rejection) return null;
    const { id, recordType: type, dataJson, createdAt: at } = rejection;
    const deviceId = rejection.deviceId ?? context.deviceId;
    return {
      record: { id, deviceId, type, at, data: JSON.parse(dataJson) },
      author: getDelegatedAuthor(context, rejection),
    };
  },
});
