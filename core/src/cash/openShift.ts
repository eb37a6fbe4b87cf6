import { z } from 'zod';

import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema, moneySchema } from '../schemas';
import { createShift, findOpenShift } from './shifts';

export const openShift = defineRecord({
  permission: 'sellAtCounter',
  schema: z.object({ outletId: idSchema, float: moneySchema }),

  checkAndMove(context, { outletId, float }) {
    const { books, recordId: id, at: openedAt } = context;
    const { userId } = context.author;
    requireOutlet(context, outletId);
    const existing = findOpenShift(books, userId, outletId);
    if (existing && !context.isLate('shift', existing.id)) {
      throw new Refusal('shift_already_open', { shiftId: existing.id });
    }
    books.putRow('shift', createShift({ id, outletId, userId, openedAt }, float));
  },
});
