import { z } from 'zod';

import { requireRow } from '../books/books';
import { hasPermission } from '../permissions';
import { defineRecord, requirePermission } from '../records/recordDefinition';
import { idSchema } from '../schemas';

/** A Manager settles a rejection for everyone. Its author can only clear it from their own list. */
export const dismissRejection = defineRecord({
  permission: 'manageSelf',
  requiresCurrentAccess: true,
  schema: z.object({ rejectionId: idSchema }),

  checkAndMove({ books, author, at }, { rejectionId }) {
    const rejection = requireRow(books, 'rejection', rejectionId);
    if (rejection.userId !== author.userId) requirePermission(author, 'supervise');
    if (rejection.settledAt !== null) return;

    const changes = hasPermission(author, 'supervise')
      ? { outcome: 'dismissed' as const, settledAt: at, settledBy: author.userId }
      : { dismissedByAuthor: true };
    books.putRow('rejection', { ...rejection, ...changes });
  },
});
