import { z } from 'zod';

import { findOpenShift, requireOpenShift } from '../cash/shifts';
import { findDefaultTrip } from '../distribution/defaultTrip';
import { requireTrip } from '../distribution/trips';
import { requireOutlet, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';

export const tillSchema = z.object({
  outletId: idSchema,
  /** Defaults to the author's open shift at the outlet. Selling needs no shift. */
  shiftId: idSchema.nullish(),
  /** Defaults to the trip that the van was on. */
  tripId: idSchema.nullish(),
});

/** Where a record takes or pays out money. */
export interface Till {
  outletId: string;
  shiftId: string | null;
  tripId: string | null;
}

function findDefaultShiftId({ books, author, at }: RuleContext, outletId: string): string | null {
  const shift = findOpenShift(books, author.userId, outletId);
  return shift && shift.openedAt <= at ? shift.id : null;
}

export function requireTill(context: RuleContext, fields: z.output<typeof tillSchema>): Till {
  const { books } = context;
  const { outletId } = fields;
  const trip = fields.tripId
    ? requireTrip(books, fields.tripId)
    : findDefaultTrip(context, outletId);
  if (!trip) requireOutlet(context, outletId);

  const shiftId = trip?.id ?? fields.shiftId ?? findDefaultShiftId(context, outletId);
  if (shiftId && requireOpenShift(context, shiftId).outletId !== outletId) {
    throw new Refusal('wrong_outlet', { outletId });
  }
  return { outletId, shiftId, tripId: trip?.id ?? null };
}
