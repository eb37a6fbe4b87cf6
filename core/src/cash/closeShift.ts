import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema, moneySchema } from '../schemas';
import { requireShift, updateShift } from './shifts';

export const closeShift = defineRecord({
  permission: 'sellAtCounter',
  schema: z.object({ shiftId: idSchema, countedCash: moneySchema }),

  checkAndMove(context, { shiftId, countedCash }) {
    const shift = requireShift(context, shiftId);
    if (context.books.getRow('trip', shiftId))
      throw new Refusal('van_on_trip', { outletId: shift.outletId });
    if (shift.status === 'open') {
      updateShift(context, shiftId, {
        status: 'closed',
        countedCash,
        closedAt: context.at,
        closedBy: context.author.userId,
      });
    } else if (!context.isLate('shift', shiftId)) {
      throw new Refusal('already_closed', { id: shiftId });
    } else if (countedCash !== shift.countedCash) {
      flagRecord(context, { code: 'conflicting_cash_count', shiftId, countedCash });
    }
  },
});
