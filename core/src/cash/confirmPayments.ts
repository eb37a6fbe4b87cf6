import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { createLinesSchema, idSchema } from '../schemas';

/** Ticks or unticks payments against the bank. It moves no money. */
export const confirmPayments = defineRecord({
  permission: 'supervise',
  schema: z.object({ paymentIds: createLinesSchema(idSchema), isConfirmed: z.boolean() }),

  // The payments are not looked up, because a device may list ones that it does not hold.
  checkAndMove({ books, author, at }, { paymentIds, isConfirmed }) {
    for (const id of paymentIds) {
      if (books.getRow('paymentCheck', id)?.hasArrived === false) continue;
      if (isConfirmed)
        books.putRow('paymentCheck', {
          id,
          hasArrived: true,
          isVoided: false,
          checkedBy: author.userId,
          checkedAt: at,
        });
      else books.removeRow('paymentCheck', id);
    }
  },
});
