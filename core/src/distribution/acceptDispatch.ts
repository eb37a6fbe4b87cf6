import { z } from 'zod';

import { requireRow } from '../books/books';
import { ONE_RECIPE_UNIT } from '../quantity';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { createUniqueItemLinesSchema, idSchema, quantitySchema } from '../schemas';
import { applyAcceptedCounts, receiveDispatch } from './dispatches';
import { restoreLoad } from './restoreLoad';
import { canAcceptDispatch, type Dispatch } from './tables';

export const countsSchema = createUniqueItemLinesSchema(
  z.object({ itemId: idSchema, qty: quantitySchema })
);

export function validateCounts(dispatch: Dispatch, counts: z.output<typeof countsSchema>): void {
  for (const { itemId, qty } of counts) {
    if (!dispatch.lines.some((line) => line.itemId === itemId))
      throw new Refusal('not_found', { kind: 'item', id: itemId });
    if (dispatch.tripId && qty % ONE_RECIPE_UNIT !== 0)
      throw new Refusal('not_whole_units', { itemId });
  }
}

export const acceptDispatch = defineRecord({
  permission: 'acceptStock',
  schema: z.object({
    dispatchId: idSchema,
    counts: countsSchema.optional(),
  }),

  checkAndMove(context, { dispatchId, counts = [] }) {
    const dispatch = requireRow(context.books, 'dispatch', dispatchId);
    if (!canAcceptDispatch(context.author, dispatch))
      throw new Refusal('wrong_outlet', { outletId: dispatch.toOutletId });
    validateCounts(dispatch, counts);
    if (dispatch.status === 'sent') {
      receiveDispatch(context, dispatch, counts);
      return;
    }

    if (!context.isLate('dispatch', dispatchId))
      throw new Refusal('dispatch_decided', { id: dispatchId });
    if (dispatch.status === 'cancelled' && dispatch.tripId) {
      restoreLoad(context, dispatch, dispatch.tripId);
      receiveDispatch(context, dispatch, counts);
      return;
    }
    applyAcceptedCounts(dispatch, counts).forEach(({ itemId, acceptedQty }, index) => {
      if (acceptedQty === dispatch.lines[index]?.acceptedQty) return;
      flagRecord(context, { code: 'conflicting_count', itemId, qty: acceptedQty }, itemId);
    });
  },
});
