import { z } from 'zod';

import { requireRow } from '../books/books';
import { DAY_MS, getLaterInstant, toInstant } from '../calendar';
import { deriveRowId } from '../ids';
import { toQuantity } from '../quantity';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createUniqueItemLinesSchema, idSchema, quantitySchema } from '../schemas';
import { requestAdjustment } from './adjustments';
import { calculateStockAt } from './counts';
import { getOutletStock, getStockLevelId } from './levels';

export const MAX_COUNT_LINE_AGE_MS = 7 * DAY_MS;

const lineSchema = z.object({
  itemId: idSchema,
  countedQty: quantitySchema,
  /** How long before the record this line was counted. Unlike an instant, it survives clock correction. */
  ageMs: z.int().min(0).max(MAX_COUNT_LINE_AGE_MS).default(0),
});

export const countStock = defineRecord({
  permission: 'manageStock',
  schema: z.object({ outletId: idSchema, lines: createUniqueItemLinesSchema(lineSchema) }),

  checkAndMove(context, { outletId, lines }) {
    const { books } = context;
    const outlet = requireOutlet(context, outletId);
    for (const { itemId, countedQty, ageMs } of lines) {
      requireRow(books, 'item', itemId);
      const at = toInstant(Date.parse(context.at) - ageMs);
      const expectedQty = calculateStockAt(books, { itemId, outletId, at });
      // A trip that closed since has already booked any difference as its shortage.
      if (outlet.kind === 'van' && expectedQty !== getOutletStock(books, itemId, outletId)) {
        throw new Refusal('van_count_outdated', { outletId });
      }
      requestAdjustment(context, {
        id: deriveRowId(context.recordId, `count:${itemId}`),
        itemId,
        outletId,
        qty: toQuantity(countedQty - expectedQty),
        countedQty,
        reason: null,
        createdAt: at,
      });
      const id = getStockLevelId(itemId, outletId);
      const countedAt = getLaterInstant(books.getRow('lastCount', id)?.countedAt ?? at, at);
      books.putRow('lastCount', { id, countedAt });
    }
  },
});
