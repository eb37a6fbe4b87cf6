import { z } from 'zod';

import { replaceCashCount, replaceTallyAmount } from '../cash/correctShift';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema, moneySchema } from '../schemas';
import { declareLeftovers, leftoversSchema, listLeftoverChanges, type Leftover } from './leftovers';
import type { Trip } from './tables';
import { getTripLine, requireTrip } from './trips';

/** A correction is not blind, and can clear its author's own shortage. */
function flagCorrectedLeftovers(context: RuleContext, trip: Trip, leftovers: Leftover[]): void {
  for (const { itemId, ...change } of listLeftoverChanges(context.books, trip, leftovers)) {
    if (change.broughtBack === 0 && change.damaged === 0) continue;
    const line = getTripLine(context.books, trip, itemId);
    flagRecord(
      context,
      {
        code: 'leftovers_corrected',
        itemId,
        previousUnits: line.broughtBack,
        previousDamagedUnits: line.damaged,
      },
      itemId
    );
  }
}

/** Confirms the driver's declaration. Each figure that is given replaces the trip's. */
export const confirmTrip = defineRecord({
  permission: 'supervise',
  schema: z.object({
    tripId: idSchema,
    returned: leftoversSchema.optional(),
    cashHandedIn: moneySchema.optional(),
    float: moneySchema.optional(),
  }),

  checkAndMove(context, { tripId, returned, cashHandedIn, float }) {
    const { books, author, at } = context;
    const trip = requireTrip(books, tripId);
    const { closedAt } = trip;
    if (closedAt === null) throw new Refusal('not_closed', { id: tripId });
    books.putRow('trip', { ...trip, confirmedAt: at, confirmedBy: author.userId });
    // A device that has pruned the trip receives it again, and needs its lines with it.
    for (const line of books.findRows('tripLine', 'tripId', trip.id))
      books.putRow('tripLine', line);
    if (returned) {
      flagCorrectedLeftovers(context, trip, returned);
      declareLeftovers(context, { ...trip, closedAt }, returned);
    }
    if (cashHandedIn !== undefined) replaceCashCount(context, trip.id, cashHandedIn);
    replaceTallyAmount(context, trip.id, 'float', float);
  },
});
