// Corrects the price of a receipt. Stock does not change, so it also works after a count.
import { z } from 'zod';

import { requireRow } from '../books/books';
import { toQuantity } from '../quantity';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { getFieldValueAt } from '../review/fieldVersions';
import { flagRecord } from '../review/flagRecord';
import { idSchema, moneySchema, positiveQuantitySchema, reasonSchema } from '../schemas';
import { calculateValue } from '../unitCost';
import { addCostVersion, voidReceiptCost } from './costs';
import { transferSettlement } from './deposits';
import { postMovement, stampMovement } from './movements';
import { requireUndoableMovement } from './undoMovements';

export const repriceReceipt = defineRecord({
  permission: 'manageStock',
  schema: z.object({
    movementId: idSchema,
    costPerPurchaseUnit: moneySchema,
    /** The factor that the device showed. Defaults to the one in force at the record's time. */
    factor: positiveQuantitySchema.optional(),
    reason: reasonSchema.nullish(),
  }),

  checkAndMove(context, { movementId, costPerPurchaseUnit, factor, reason }) {
    const { books, at } = context;
    const original = requireUndoableMovement(context, movementId);
    const { itemId, outletId, type, cause, qty, refId, supplier, createdAt } = original;
    if (type !== 'receive') throw new Refusal('not_a_receipt', { movementId });
    const item = requireRow(books, 'item', itemId);
    const unitCost = {
      amount: costPerPurchaseUnit,
      qty: factor ?? getFieldValueAt(books, item, 'factor', at),
    };

    // Both movements take the receipt's time, so that its own day's purchases are corrected. The
    // replacement is posted first, so that the balance never drops below the real stock.
    const receipt = { key: movementId, item, outletId, type, cause, supplier, reason, createdAt };
    const replacement = stampMovement(
      context,
      postMovement(context, { ...receipt, qty }),
      unitCost
    );
    postMovement(context, { ...receipt, qty: toQuantity(-qty), refId, reversesId: movementId });
    transferSettlement(context, original, replacement);

    voidReceiptCost(context, original);
    const cost = { unitCost, source: 'receipt', effectiveAt: createdAt } as const;
    addCostVersion(context, itemId, cost, replacement.id);
    flagRecord(context, {
      code: 'receipt_repriced',
      itemId,
      qty,
      previousValue: calculateValue(qty, original.unitCost),
      value: replacement.value,
    });
  },
});
