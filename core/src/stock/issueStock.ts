import { requireRow } from '../books/books';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { nameSchema, reasonSchema } from '../schemas';
import { wasteStock } from './wasteStock';
import { withdrawStock } from './withdrawals';

/** Stock that leaves the store other than through a run. */
export const issueStock = defineRecord({
  permission: 'manageStock',
  schema: wasteStock.schema
    .extend({ reason: reasonSchema.nullish(), takenBy: nameSchema.nullish() })
    .refine(({ reason, takenBy }) => reason ?? takenBy, 'takenBy or reason is required'),

  checkAndMove(context, { itemId, ...issue }) {
    requireOutlet(context, issue.outletId);
    const item = requireRow(context.books, 'item', itemId);
    withdrawStock(context, { key: itemId, item, type: 'issue', ...issue });
  },
});
