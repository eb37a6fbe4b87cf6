import { z } from 'zod';

import { updateShift } from '../cash/shifts';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema, moneySchema } from '../schemas';
import { declareLeftovers, leftoversSchema } from './leftovers';
import { requireTrip } from './trips';

/** Confirms the driver's declaration. Either figure, if given, replaces the driver's. */
export const confirmTrip = defineRecord({
  permission: 'supervise',
  schema: z.object({
    tripId: idSchema,
    returned: leftoversSchema.optional(),
    cashHandedIn: moneySchema.optional(),
  }),

  checkAndMove(context, { tripId, returned, cashHandedIn }) {
    const { books, author, at } = context;
    const trip = requireTrip(books, tripId);
    const { closedAt } = trip;
    if (closedAt === null) throw new Refusal('not_closed', { id: tripId });
    books.putRow('trip', { ...trip, confirmedAt: at, confirmedBy: author.userId });
    // A device that has pruned the trip receives it again, and needs its lines with it.
    for (const line of books.findRows('tripLine', 'tripId', trip.id))
      books.putRow('tripLine', line);
    if (returned) declareLeftovers(context, { ...trip, closedAt }, returned);
    if (cashHandedIn !== undefined) updateShift(context, trip.id, { countedCash: cashHandedIn });
  },
});
