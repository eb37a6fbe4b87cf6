import { z } from 'zod';

import { requireRow } from '../books/books';
import { findDefaultTrip } from '../distribution/defaultTrip';
import { withdrawFromTrip } from '../distribution/tripCounts';
import { ONE_RECIPE_UNIT } from '../quantity';
import { defineRecord, requireOutlet, requirePermission } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema, positiveQuantitySchema, reasonSchema } from '../schemas';
import { isProduct } from './tables';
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
    const item = requireRow(context.books, 'item', itemId);
    const withdrawal = { key: itemId, item, type: 'waste', ...waste } as const;
    const trip = isProduct(item) ? findDefaultTrip(context, waste.outletId) : undefined;
    if (!trip) {
      requireOutlet(context, waste.outletId);
      withdrawStock(context, withdrawal);
      return;
    }
    // It lowers what the driver must account for.
    requirePermission(context.author, 'supervise');
    if (waste.qty % ONE_RECIPE_UNIT !== 0) throw new Refusal('not_whole_units', { itemId });
    withdrawFromTrip(context, trip.id, { ...withdrawal, cause: 'trip', refId: trip.id });
  },
});
