import { z } from 'zod';

import { findOpenShift, requireOpenShift } from '../cash/shifts';
import { requireOutlet, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';

export const tillSchema = z.object({
  outletId: idSchema,
  /** Defaults to the author's open shift at the outlet. Selling needs no shift. */
  shiftId: idSchema.nullish(),
});

/** Where a record takes or pays out money. */
export interface Till {
  outletId: string;
  shiftId: string | null;
  tripId: string | null;
}

export function requireTill(
  context: RuleContext,
  { outletId, shiftId }: z.output<typeof tillSchema>
): Till {
  requireOutlet(context, outletId);
  if (shiftId) {
    if (requireOpenShift(context, shiftId).outletId !== outletId)
      throw new Refusal('wrong_outlet', { outletId });
    return { outletId, shiftId, tripId: null };
  }
  const shift = findOpenShift(context.books, context.author.userId, outletId);
  return {
    outletId,
    shiftId: shift && shift.openedAt <= context.at ? shift.id : null,
    tripId: null,
  };
}
