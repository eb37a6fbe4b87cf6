import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { createLinesSchema, idSchema } from '../schemas';

export const settleFlags = defineRecord({
  permission: 'supervise',
  requiresCurrentAccess: true,
  schema: z.object({ flagIds: createLinesSchema(idSchema) }),

  checkAndMove({ books, author, at }, { flagIds }) {
    for (const flagId of flagIds) {
      // A device may have raised a flag that the server, with newer books, did not.
      const flag = books.getRow('reviewFlag', flagId);
      if (flag?.settledAt !== null) continue;
      books.putRow('reviewFlag', { ...flag, settledAt: at, settledBy: author.userId });
    }
  },
});
