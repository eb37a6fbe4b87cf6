import { z } from 'zod';

import { requireShift } from '../cash/shifts';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';
import { receiveDispatch } from './dispatches';
import { restoreLoad } from './restoreLoad';
import { isReloadAfter, listUnacceptedLoads, requireTrip } from './trips';

/** Accepts a trip's waiting loads in full. `dispatch.accept` accepts one load by count. */
export const acceptTrip = defineRecord({
  permission: 'drive',
  schema: z.object({ tripId: idSchema }),

  checkAndMove(context, data) {
    const { id: tripId, status } = requireTrip(context.books, data.tripId);
    requireShift(context, tripId);
    const loads = listUnacceptedLoads(context.books, tripId);
    if (loads.length === 0 && !context.isLate('trip', tripId))
      throw new Refusal('dispatch_decided', { id: tripId });
    const firstLoad = context.books.getRow('dispatch', tripId);
    if (status === 'cancelled' && firstLoad?.status === 'cancelled') {
      restoreLoad(context, firstLoad, tripId);
      receiveDispatch(context, firstLoad);
    }
    for (const load of loads) {
      const isUnseen = isReloadAfter(load, context.at) && context.isLate('dispatch', load.id);
      if (!isUnseen) receiveDispatch(context, load);
    }
  },
});
