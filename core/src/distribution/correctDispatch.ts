// Replaces the counts that a dispatch was accepted with, as of the time of the accept.
import { z } from 'zod';

import { requireRow } from '../books/books';
import { convertQuantityToUnits, toQuantity } from '../quantity';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema } from '../schemas';
import { depositStock } from '../stock/deposits';
import type { NewMovement } from '../stock/movements';
import { changeStock } from '../stock/withdrawals';
import { countsSchema, validateCounts } from './acceptDispatch';
import { createTransitDifference } from './dispatches';
import { addTripCounts, checkUnitsOnBoard } from './tripCounts';

/** After the close, `addTripCounts` also corrects the shortage and the driver's charge. */
function correctLoad(context: RuleContext, tripId: string, change: NewMovement): void {
  const { item, qty } = change;
  if (qty < 0) checkUnitsOnBoard(context, tripId, { ...change, qty: toQuantity(-qty) });
  depositStock(context, change);
  addTripCounts(context, tripId, item.id, { accepted: convertQuantityToUnits(qty) });
}

export const correctDispatch = defineRecord({
  permission: 'supervise',
  schema: z.object({ dispatchId: idSchema, counts: countsSchema }),

  checkAndMove(context, { dispatchId, counts }) {
    const { books } = context;
    const dispatch = requireRow(books, 'dispatch', dispatchId);
    const { status, tripId, decidedAt: createdAt } = dispatch;
    if (createdAt === null || status !== 'accepted') {
      throw new Refusal('not_accepted', { id: dispatchId });
    }
    validateCounts(dispatch, counts);

    const lines = dispatch.lines.map((line) => {
      const { itemId, acceptedQty: previousQty } = line;
      const qty = counts.find((count) => count.itemId === itemId)?.qty;
      if (previousQty === null || qty === undefined || qty === previousQty) return line;

      const item = requireRow(books, 'item', itemId);
      const difference = createTransitDifference(dispatch, item, toQuantity(qty - previousQty));
      if (tripId) correctLoad(context, tripId, { ...difference, createdAt });
      else changeStock(context, { ...difference, createdAt });
      flagRecord(context, { code: 'dispatch_corrected', itemId, previousQty, qty }, itemId);
      return { ...line, acceptedQty: qty };
    });
    books.putRow('dispatch', { ...dispatch, lines });
  },
});
