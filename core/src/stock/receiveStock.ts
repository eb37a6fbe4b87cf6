import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { getFieldValueAt } from '../review/fieldVersions';
import {
  createLinesSchema,
  idSchema,
  moneySchema,
  nameSchema,
  positiveQuantitySchema,
} from '../schemas';
import { addCostVersion } from './costs';
import { postMovement, stampMovement } from './movements';

const lineSchema = z.object({
  itemId: idSchema,
  qty: positiveQuantitySchema,
  costPerPurchaseUnit: moneySchema,
  /** The factor that the device showed. Defaults to the one in force at the record's time. */
  factor: positiveQuantitySchema.optional(),
});

export const receiveStock = defineRecord({
  permission: 'manageStock',
  schema: z.object({
    outletId: idSchema,
    supplier: nameSchema.nullish(),
    opening: z.boolean().optional(),
    lines: createLinesSchema(lineSchema),
  }),

  // The cost is part of this step because the author typed it and may see it.
  checkAndMove(context, { outletId, supplier, opening, lines }) {
    const { books, at } = context;
    requireOutlet(context, outletId);
    lines.forEach((line, index) => {
      const item = requireRow(books, 'item', line.itemId);
      const factor = line.factor ?? getFieldValueAt(books, item, 'factor', at);
      const unitCost = { amount: line.costPerPurchaseUnit, qty: factor };
      const movement = postMovement(context, {
        key: String(index),
        item,
        outletId,
        qty: line.qty,
        type: 'receive',
        cause: opening ? 'opening' : null,
        supplier,
      });
      stampMovement(context, movement, unitCost);
      addCostVersion(context, item.id, { unitCost, source: 'receipt', effectiveAt: at });
    });
  },
});
