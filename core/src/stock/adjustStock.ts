import { z } from 'zod';

import { requireRow } from '../books/books';
import { hasPermission } from '../permissions';
import { toQuantity } from '../quantity';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { idSchema, quantityChangeSchema, reasonSchema } from '../schemas';
import { postMovement, type NewMovement } from './movements';
import { withdrawStock } from './withdrawals';

export const adjustStock = defineRecord({
  permission: 'manageStock',
  schema: z.object({
    outletId: idSchema,
    itemId: idSchema,
    qty: quantityChangeSchema,
    reason: reasonSchema,
  }),

  checkAndMove(context, adjustment) {
    const { outletId, itemId, qty, reason } = adjustment;
    requireOutlet(context, outletId);
    const item = requireRow(context.books, 'item', itemId);

    if (!hasPermission(context.author, 'supervise')) {
      context.books.putRow('adjustmentRequest', {
        id: context.recordId,
        ...adjustment,
        status: 'pending',
        userId: context.author.userId,
        createdAt: context.at,
        decidedBy: null,
        decidedAt: null,
      });
      return;
    }
    const movement: NewMovement = { key: itemId, item, outletId, qty, type: 'adjust', reason };
    if (qty > 0) postMovement(context, movement);
    else withdrawStock(context, { ...movement, qty: toQuantity(-qty) });
  },
});
