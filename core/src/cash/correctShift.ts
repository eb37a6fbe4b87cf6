import type { Money } from '../money';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { moneySchema } from '../schemas';
import { closeShift } from './closeShift';
import { addToTally, requireShift, updateShift } from './shifts';
import { TYPED_TALLY_FIELDS } from './tables';

/** Sets a closed shift's `countedCash`, and flags the record if that changes an earlier count. */
export function replaceCashCount(context: RuleContext, shiftId: string, countedCash: Money): void {
  const previousCash = requireShift(context, shiftId).countedCash;
  updateShift(context, shiftId, { countedCash });
  // A correction is not blind, and can clear its author's own shortage.
  if (previousCash !== null && previousCash !== countedCash)
    flagRecord(context, { code: 'cash_count_corrected', shiftId, previousCash });
}

/** Replaces mistyped figures. The difference is booked as a correcting loss and charge. */
export const correctShift = defineRecord({
  permission: 'supervise',
  schema: closeShift.schema.extend({
    float: moneySchema.optional(),
    handedOver: moneySchema.optional(),
  }),

  checkAndMove(context, data) {
    const { shiftId } = data;
    const { countedCash, tally } = requireShift(context, shiftId);
    if (countedCash === null) throw new Refusal('not_closed', { id: shiftId });
    replaceCashCount(context, shiftId, data.countedCash);

    for (const field of TYPED_TALLY_FIELDS) {
      const previousAmount = tally[field];
      const amount = data[field] ?? previousAmount;
      if (amount === previousAmount) continue;
      addToTally(context, shiftId, field, amount - previousAmount);
      flagRecord(context, { code: 'tally_corrected', field, previousAmount, amount }, field);
    }
  },
});
