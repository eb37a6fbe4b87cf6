import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createUniqueItemLinesSchema, idSchema, positiveMoneySchema } from '../schemas';
import { saveItem } from '../stock/saveItem';
import { isProduct } from '../stock/tables';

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
      const { itemId } = line;
      if (!isProduct(requireRow(context.books, 'item', itemId))) {
        throw new Refusal('not_a_product', { itemId });
      }
      saveItem.checkAndMove(context, line);
    }
  },
});
