import { z } from 'zod';

import { requireRow } from '../books/books';
import { hasPermission, type Permission } from '../permissions';
import { toQuantity } from '../quantity';
import { defineRecord, requirePermission, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { createLinesSchema, idSchema, reasonSchema } from '../schemas';
import { voidReceiptCost } from './costs';
import { findNextCount } from './counts';
import { reverseSettlement } from './deposits';
import { getReversalId } from './movements';
import type { Movement, MovementType } from './tables';
import { changeStock } from './withdrawals';

const REVERSIBLE_TYPES: MovementType[] = ['receive', 'issue', 'waste', 'adjust'];

/** Only what a person typed can be undone. A wrong count is corrected by counting again. */
export function isReversible({ type, cause, reversesId }: Movement): boolean {
  return REVERSIBLE_TYPES.includes(type) && (cause === null || cause === 'opening') && !reversesId;
}

/** An adjustment needed a Manager's approval, so undoing one does too. */
export function getUndoPermission(movement: Movement, userId: string): Permission {
  return movement.userId === userId && movement.type !== 'adjust' ? 'manageStock' : 'supervise';
}

export function requireUndoableMovement(
  { books, author }: RuleContext,
  movementId: string
): Movement {
  const movement = requireRow(books, 'movement', movementId);
  requirePermission(author, getUndoPermission(movement, author.userId));
  if (!isReversible(movement)) throw new Refusal('not_reversible', { movementId });
  if (books.getRow('movement', getReversalId(movementId))) {
    throw new Refusal('already_reversed', { movementId });
  }
  return movement;
}

function undoMovement(context: RuleContext, movementId: string, reason?: string | null): void {
  const { books, author } = context;
  const original = requireUndoableMovement(context, movementId);
  const { itemId, outletId, type, cause, qty, refId, supplier, takenBy } = original;
  // A count since the mistake has already corrected the stock, so a reversal would do it twice.
  const count = findNextCount(books, { itemId, outletId, at: original.createdAt });
  if (count && count.createdAt <= context.at) throw new Refusal('already_counted', { itemId });

  if (type === 'receive') reverseSettlement(context, original);
  changeStock(context, {
    key: movementId,
    item: requireRow(books, 'item', itemId),
    outletId,
    qty: toQuantity(-qty),
    type,
    cause,
    refId,
    reason,
    supplier,
    takenBy,
    reversesId: movementId,
  });
  if (type === 'receive') voidReceiptCost(context, original);
  // An undone receipt removes stock without a loss, which could hide theft.
  if (!hasPermission(author, 'supervise')) {
    flagRecord(context, { code: 'reversal', movementType: type, itemId, qty }, movementId);
  }
}

export const undoMovements = defineRecord({
  permission: 'manageStock',
  schema: z.object({ movementIds: createLinesSchema(idSchema), reason: reasonSchema.nullish() }),

  checkAndMove(context, { movementIds, reason }) {
    for (const movementId of movementIds) undoMovement(context, movementId, reason);
  },
});
