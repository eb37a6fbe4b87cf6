import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { idSchema, positiveQuantitySchema, reasonSchema } from '../schemas';
import { withdrawStock } from './withdrawals';

export const wasteStock = defineRecord({
  permission: 'manageStock',
  schema: z.object({
    outletId: idSchema,
    itemId: idSchema,
    qty: positiveQuantitySchema,
    reason: reasonSchema,
  }),

  checkAndMove(context, { itemId, ...waste }) {
    requireOutlet(context, waste.outletId);
    const item = requireRow(context.books, 'item', itemId);
    withdrawStock(context, { key: itemId, item, type: 'waste', ...waste });
  },
});
