import { z } from 'zod';

import { requireRow } from '../books/books';
import { addToTally, calculateExpectedCash, updateShift } from '../cash/shifts';
import { defineRecord, requirePermission, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';
import { depositStock } from '../stock/deposits';
import { decideDispatch } from './dispatches';
import type { Trip } from './tables';
import { listUnacceptedLoads } from './trips';

/** Cancels a trip that has no load left, unless its driver has collected cash that needs a count. */
function resolveEmptyTrip(context: RuleContext, trip: Trip): void {
  const { books, author, at: closedAt } = context;
  if (calculateExpectedCash(requireRow(books, 'shift', trip.id)) > 0) {
    books.putRow('trip', { ...trip, status: 'accepted' });
    return;
  }
  books.putRow('trip', { ...trip, status: 'cancelled', closedAt });
  updateShift(context, trip.id, { status: 'closed', closedAt, closedBy: author.userId });
}

/** Returns unaccepted stock to its source. */
export const cancelDispatch = defineRecord({
  permission: 'sendStock',
  schema: z.object({ dispatchId: idSchema }),

  checkAndMove(context, { dispatchId }) {
    const { books, author } = context;
    const dispatch = requireRow(books, 'dispatch', dispatchId);
    const { tripId, fromOutletId: outletId } = dispatch;
    if (dispatch.sentBy !== author.userId) requirePermission(author, 'supervise');
    if (dispatch.status !== 'sent') throw new Refusal('dispatch_decided', { id: dispatchId });

    decideDispatch(context, dispatch, 'cancelled');
    for (const { itemId, qty } of dispatch.lines) {
      const item = requireRow(books, 'item', itemId);
      depositStock(context, {
        key: itemId,
        item,
        outletId,
        qty,
        type: 'dispatch_in',
        refId: tripId ?? dispatchId,
      });
    }
    if (tripId && dispatch.float) addToTally(context, tripId, 'float', -dispatch.float);
    const trip = tripId ? requireRow(books, 'trip', tripId) : null;
    if (trip?.status === 'dispatched' && listUnacceptedLoads(books, trip.id).length === 0) {
      resolveEmptyTrip(context, trip);
    }
  },
});
