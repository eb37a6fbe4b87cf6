import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { idSchema, quantityChangeSchema, reasonSchema } from '../schemas';
import { requestAdjustment } from './adjustments';

export const adjustStock = defineRecord({
  permission: 'manageStock',
  schema: z.object({
    outletId: idSchema,
    itemId: idSchema,
    qty: quantityChangeSchema,
    reason: reasonSchema,
  }),

  checkAndMove(context, adjustment) {
    requireOutlet(context, adjustment.outletId);
    requireRow(context.books, 'item', adjustment.itemId);
    requestAdjustment(context, {
      id: context.recordId,
      ...adjustment,
      countedQty: null,
      createdAt: context.at,
    });
  },
});
