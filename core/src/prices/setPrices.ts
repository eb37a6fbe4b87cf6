import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { createUniqueItemLinesSchema, idSchema, positiveMoneySchema } from '../schemas';
import { requireProduct } from '../stock/products';
import { saveItem } from '../stock/saveItem';

const lineSchema = z.object({
  itemId: idSchema,
  retailPrice: positiveMoneySchema.optional(),
  wholesalePrice: positiveMoneySchema.optional(),
});

export type PriceChange = z.output<typeof lineSchema>;

/** Reprices several products in one record, so that either all change or none does. */
export const setPrices = defineRecord({
  permission: 'setPrices',
  schema: z.object({ lines: createUniqueItemLinesSchema(lineSchema) }),

  checkAndMove(context, { lines }) {
    for (const line of lines) {
      requireProduct(context.books, line.itemId);
      saveItem.checkAndMove(context, line);
    }
  },
});
