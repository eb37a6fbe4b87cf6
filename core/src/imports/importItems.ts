import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord, requireOutlet, requirePermission } from '../records/recordDefinition';
import { createUniqueItemLinesSchema, idSchema, positiveQuantitySchema } from '../schemas';
import { depositStock } from '../stock/deposits';
import { getStockLevelId } from '../stock/levels';
import { stampMovement } from '../stock/movements';
import { saveItem } from '../stock/saveItem';
import { isProduct } from '../stock/tables';

const lineSchema = saveItem.schema.extend({ openingQty: positiveQuantitySchema.optional() });

export type ItemEdit = Partial<z.output<typeof lineSchema>>;

/** A batch of `item.save`, so that a long file does not queue a record per row. */
export const importItems = defineRecord({
  permission: saveItem.permission,
  schema: z.object({ outletId: idSchema, lines: createUniqueItemLinesSchema(lineSchema) }),

  checkAndMove(context, { outletId, lines }) {
    const { books } = context;
    for (const { openingQty: qty, ...edit } of lines) {
      saveItem.checkAndMove(context, edit);
      const hasHistory = books.getRow('stockLevel', getStockLevelId(edit.itemId, outletId));
      if (qty === undefined || hasHistory) continue;

      requireOutlet(context, outletId);
      const item = requireRow(books, 'item', edit.itemId);
      // A receipt shows its cost to its author, and this one takes the product's own cost.
      if (isProduct(item)) requirePermission(context.author, 'readFinance');
      const movement = depositStock(context, {
        key: item.id,
        item,
        outletId,
        qty,
        type: 'receive',
        cause: 'opening',
      });
      stampMovement(context, movement, item.unitCost ?? null);
    }
  },
});
