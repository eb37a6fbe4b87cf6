import { z } from 'zod';

import { hasPermission } from '../permissions';
import { defineRecord } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import { idSchema, nameSchema, positiveMoneySchema } from '../schemas';
import { addToTally, requireOpenShift } from './shifts';

/** Cash that leaves the drawer but not the bakery, so it is no expense. */
export const handOverCash = defineRecord({
  permission: 'sell',
  schema: z.object({ shiftId: idSchema, amount: positiveMoneySchema, takenBy: nameSchema }),

  checkAndMove(context, { shiftId, amount, takenBy }) {
    requireOpenShift(context, shiftId);
    addToTally(context, shiftId, 'handedOver', amount);
    // It lowers the cash expected on the author's word alone.
    if (!hasPermission(context.author, 'supervise'))
      flagRecord(context, { code: 'cash_handed_over', amount, takenBy });
  },
});
