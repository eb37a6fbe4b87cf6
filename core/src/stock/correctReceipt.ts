// Corrects the price or quantity of a receipt as of its own time, so it also works after a count.
import { z } from 'zod';

import { requireRow } from '../books/books';
import { hasPermission } from '../permissions';
import { toQuantity, type Quantity } from '../quantity';
import { defineRecord, requireOutlet, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { getFieldValueAt } from '../review/fieldVersions';
import { flagRecord } from '../review/flagRecord';
import { idSchema, moneySchema, positiveQuantitySchema, reasonSchema } from '../schemas';
import { calculateValue } from '../unitCost';
import { addCostVersion, voidReceiptCost } from './costs';
import { correctLaterCount, findCountMovement, findNextCount } from './counts';
import { getSettledQuantity, transferSettlement } from './deposits';
import { getMovementCost, postMovement, stampMovement } from './movements';
import type { Movement } from './tables';
import { requireUndoableMovement } from './undoMovements';
import { coverWithdrawal } from './withdrawals';

/**
 * Call before replacing `original` with a receipt of `qty`. A later count absorbs the difference.
 * Without one, the outlet must still hold what the correction takes away.
 */
function prepareQuantityChange(context: RuleContext, original: Movement, qty: Quantity): void {
  const { books, author } = context;
  const { id: key, itemId, outletId, type, createdAt } = original;
  requireOutlet(context, outletId);
  // Changing a count's difference can erase a loss, so it needs a Manager like the count itself.
  const isCounted = findNextCount(books, { itemId, outletId, at: createdAt }) !== undefined;
  if (isCounted && !hasPermission(author, 'supervise')) {
    throw new Refusal('already_counted', { itemId });
  }

  // The part of a receipt that settled a shortfall never raised the stock.
  const stockChange = toQuantity(Math.max(qty, getSettledQuantity(books, original)) - original.qty);
  if (stockChange === 0) return;
  const line = { key, item: requireRow(books, 'item', itemId), outletId, type };

  const correction = correctLaterCount(context, { ...line, qty: stockChange, createdAt });
  if (correction) {
    // The count may be valued at a mistyped price, and only that price cancels its loss.
    const countMovement = findCountMovement(books, correction);
    stampMovement(context, correction, getMovementCost(books, correction, countMovement?.id));
  } else if (stockChange < 0) {
    coverWithdrawal(context, { ...line, qty: toQuantity(-stockChange) });
  }
}

export const correctReceipt = defineRecord({
  permission: 'manageStock',
  schema: z.object({
    movementId: idSchema,
    /** Defaults to the receipt's quantity. */
    qty: positiveQuantitySchema.optional(),
    costPerPurchaseUnit: moneySchema,
    /** The factor that the device showed. Defaults to the one in force at the record's time. */
    factor: positiveQuantitySchema.optional(),
    reason: reasonSchema.nullish(),
  }),

  checkAndMove(context, data) {
    const { books, at } = context;
    const original = requireUndoableMovement(context, data.movementId);
    const { movementId, qty = original.qty, costPerPurchaseUnit, factor, reason } = data;
    const { itemId, outletId, type, cause, refId, supplier, createdAt } = original;
    if (type !== 'receive') throw new Refusal('not_a_receipt', { movementId });
    const item = requireRow(books, 'item', itemId);
    const unitCost = {
      amount: costPerPurchaseUnit,
      qty: factor ?? getFieldValueAt(books, item, 'factor', at),
    };
    if (qty !== original.qty) prepareQuantityChange(context, original, qty);

    // Both movements take the receipt's time, so that its own day's purchases are corrected. The
    // replacement is posted first, so that the balance never drops below the real stock.
    const receipt = { key: movementId, item, outletId, type, cause, supplier, reason, createdAt };
    const replacement = stampMovement(
      context,
      postMovement(context, { ...receipt, qty }),
      unitCost
    );
    const reversal = { qty: toQuantity(-original.qty), refId, reversesId: movementId };
    postMovement(context, { ...receipt, ...reversal });
    transferSettlement(context, original, replacement);

    voidReceiptCost(context, original);
    const cost = { unitCost, source: 'receipt', effectiveAt: createdAt } as const;
    addCostVersion(context, itemId, cost, replacement.id);
    flagRecord(context, {
      code: 'receipt_corrected',
      itemId,
      previousQty: original.qty,
      qty,
      previousValue: calculateValue(original.qty, original.unitCost),
      value: replacement.value,
    });
  },
});
