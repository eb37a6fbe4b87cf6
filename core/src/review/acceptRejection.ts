import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';

/**
 * Enters a rejected or held record again on a Manager's authority. It keeps its id, time and
 * author, so the records that depend on it can be accepted after it.
 */
export const acceptRejection = defineRecord({
  permission: 'supervise',
  requiresCurrentAccess: true,
  schema: z.object({ rejectionId: idSchema }),

  checkAndMove({ books, author, at }, { rejectionId }) {
    const rejection = requireRow(books, 'rejection', rejectionId);
    if (rejection.settledAt !== null) throw new Refusal('already_settled', { id: rejectionId });
    books.putRow('rejection', { ...rejection, settledAt: at, settledBy: author.userId });
  },

  getDelegatedRecord({ books, author, deviceId }, { rejectionId }) {
    const { id, recordType, dataJson, createdAt, userId } = requireRow(
      books,
      'rejection',
      rejectionId
    );
    return {
      record: { id, deviceId, type: recordType, at: createdAt, data: JSON.parse(dataJson) },
      author: { ...author, userId },
    };
  },
});
