import { z } from 'zod';

import { requireRow } from '../books/books';
import { DAY_MS, getLaterInstant, toInstant } from '../calendar';
import { deriveRowId } from '../ids';
import { toQuantity } from '../quantity';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { createUniqueItemLinesSchema, idSchema, quantitySchema } from '../schemas';
import { requestAdjustment } from './adjustments';
import { calculateStockAt } from './counts';
import { getStockLevelId } from './levels';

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
    requireOutlet(context, outletId);
    for (const { itemId, countedQty, ageMs } of lines) {
      requireRow(books, 'item', itemId);
      const at = toInstant(Date.parse(context.at) - ageMs);
      requestAdjustment(context, {
        id: deriveRowId(context.recordId, `count:${itemId}`),
        itemId,
        outletId,
        qty: toQuantity(countedQty - calculateStockAt(books, { itemId, outletId, at })),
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
