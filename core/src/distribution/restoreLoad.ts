// A Manager can cancel a load that an offline driver has already accepted and driven away.
import { requireRow } from '../books/books';
import { addToTally, updateShift } from '../cash/shifts';
import type { RuleContext } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import { withdrawStock } from '../stock/withdrawals';
import type { Dispatch, Trip } from './tables';
import { findOpenTrip } from './trips';

/** A trip that cannot reopen stays cancelled, and takes its driver's late records like a closed one. */
function reopenTrip(context: RuleContext, trip: Trip): void {
  const { books } = context;
  const hasResults =
    requireRow(books, 'shift', trip.id).countedCash !== null ||
    books.findRows('tripLine', 'tripId', trip.id).length > 0;
  if (hasResults || findOpenTrip(books, trip.outletId)) return;
  books.putRow('trip', { ...trip, status: 'dispatched', closedAt: null });
  updateShift(context, trip.id, { status: 'open', closedAt: null, closedBy: null });
}

/** Undoes the cancellation of `load`, so that it can be received. */
export function restoreLoad(context: RuleContext, load: Dispatch, tripId: string): void {
  const { books } = context;
  for (const { itemId, qty } of load.lines) {
    const item = requireRow(books, 'item', itemId);
    withdrawStock(context, {
      key: itemId,
      item,
      outletId: load.fromOutletId,
      qty,
      type: 'dispatch_out',
      refId: tripId,
    });
  }
  const trip = requireRow(books, 'trip', tripId);
  if (trip.status === 'cancelled') reopenTrip(context, trip);
  if (load.float) addToTally(context, tripId, 'float', load.float);
  flagRecord(context, { code: 'cancelled_load_accepted', dispatchId: load.id });
}
