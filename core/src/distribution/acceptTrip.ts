import { z } from 'zod';

import { requireRow } from '../books/books';
import { requireShift } from '../cash/shifts';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';
import { receiveDispatch } from './dispatches';
import { listUnacceptedLoads } from './trips';

/** Accepts a trip's waiting loads in full. `dispatch.accept` accepts one load by count. */
export const acceptTrip = defineRecord({
  permission: 'drive',
  schema: z.object({ tripId: idSchema }),

  checkAndMove(context, { tripId }) {
    requireRow(context.books, 'trip', tripId);
    requireShift(context, tripId);
    const loads = listUnacceptedLoads(context.books, tripId);
    if (loads.length === 0 && !context.isLate('trip', tripId))
      throw new Refusal('dispatch_decided', { id: tripId });
    for (const load of loads) receiveDispatch(context, load);
  },
});
