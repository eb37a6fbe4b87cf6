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
import { depositStock, settleShortfall } from './deposits';
import { stampMovement } from './movements';
import { saveSupplier } from './suppliers';

const lineSchema = z.object({
  itemId: idSchema,
  qty: positiveQuantitySchema,
  costPerPurchaseUnit: moneySchema,
  /** The factor that the device showed. Defaults to the one in force at the record's time. */
  factor: positiveQuantitySchema.optional(),
  /** Some of these goods were already used, on the strength of a shortfall adjustment. */
  settlesShortfall: z.boolean().optional(),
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
  checkAndMove(context, { outletId, supplier: typedSupplier, opening, lines }) {
    const { books, at } = context;
    requireOutlet(context, outletId);
    const supplier = typedSupplier ? saveSupplier(context, typedSupplier) : null;
    lines.forEach((line, index) => {
      const item = requireRow(books, 'item', line.itemId);
      const factor = line.factor ?? getFieldValueAt(books, item, 'factor', at);
      const unitCost = { amount: line.costPerPurchaseUnit, qty: factor };
      const movement = depositStock(context, {
        key: String(index),
        item,
        outletId,
        qty: line.qty,
        type: 'receive',
        cause: opening ? 'opening' : null,
        supplier,
      });
      stampMovement(context, movement, unitCost);
      if (line.settlesShortfall) settleShortfall(context, movement);
      if (supplier) books.putRow('item', { ...item, lastSupplier: supplier });
      addCostVersion(
        context,
        item.id,
        { unitCost, source: 'receipt', effectiveAt: at },
        movement.id
      );
    });
  },
});
