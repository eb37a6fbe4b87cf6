import { z } from 'zod';

import { addToTally, requireShift, updateShift } from '../cash/shifts';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema, moneySchema } from '../schemas';
import { receiveDispatch } from './dispatches';
import { openTrip } from './dispatchTrip';
import { declareLeftovers, leftoversSchema, listLeftoverChanges } from './leftovers';
import type { Trip } from './tables';
import { isReloadAfter, listUnacceptedLoads, requireTrip } from './trips';

/**
 * An offline driver takes a reload without seeing it on the phone, so a load sent before the close
 * counts as accepted. Loads sent after it, before the server heard of the close, start the next trip.
 */
function resolveUnacceptedLoads(context: RuleContext, trip: Trip): void {
  const { books, at } = context;
  const loads = listUnacceptedLoads(books, trip.id);
  const nextLoads = loads.filter((load) => isReloadAfter(load, at));
  for (const load of loads.filter((candidate) => !nextLoads.includes(candidate))) {
    receiveDispatch(context, load);
    flagRecord(context, { code: 'load_not_counted', dispatchId: load.id }, load.id);
  }

  const [firstLoad] = nextLoads;
  if (!firstLoad) return;
  const { id, fromOutletId, sentAt: openedAt } = firstLoad;
  openTrip(books, {
    id,
    fromOutletId,
    openedAt,
    outletId: trip.outletId,
    driverMemberId: trip.driverMemberId,
  });
  for (const load of nextLoads) {
    books.putRow('dispatch', { ...load, tripId: id });
    if (!load.float) continue;
    addToTally(context, trip.id, 'float', -load.float);
    addToTally(context, id, 'float', load.float);
  }
}

export const closeTrip = defineRecord({
  permission: 'drive',
  schema: z.object({
    tripId: idSchema,
    returned: leftoversSchema,
    /** Without it the cash stays uncounted until a Manager confirms the trip. */
    cashHandedIn: moneySchema.nullable().default(null),
  }),

  checkAndMove(context, data) {
    const { returned, cashHandedIn: countedCash } = data;
    const { books, author, at } = context;
    const trip = requireTrip(books, data.tripId);
    const tripId = trip.id;
    const shift = requireShift(context, tripId);
    if (trip.closedAt !== null && !context.isLate('trip', tripId))
      throw new Refusal('already_closed', { id: tripId });
    if (trip.status === 'closed') {
      const hasOtherCounts = listLeftoverChanges(books, trip, returned).some(
        (change) => change.broughtBack !== 0 || change.damaged !== 0
      );
      if (hasOtherCounts || countedCash !== shift.countedCash) {
        flagRecord(context, { code: 'conflicting_trip_close', tripId, returned, countedCash });
      }
      return;
    }

    resolveUnacceptedLoads(context, trip);
    // A cancelled trip keeps its time, so that all of its shortage is booked at one cost.
    const closedAt = trip.closedAt ?? at;
    const closedTrip = { ...trip, status: 'closed', closedAt } as const;
    books.putRow('trip', closedTrip);
    declareLeftovers(context, closedTrip, returned);
    updateShift(context, tripId, {
      status: 'closed',
      countedCash,
      closedAt,
      closedBy: author.userId,
    });
  },
});
