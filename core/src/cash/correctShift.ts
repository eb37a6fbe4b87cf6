import type { Money } from '../money';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { moneySchema } from '../schemas';
import { closeShift } from './closeShift';
import { addToTally, requireShift, updateShift } from './shifts';
import { TYPED_TALLY_FIELDS, type TypedTallyField } from './tables';

/** Sets a closed shift's `countedCash`, and flags the record if that changes an earlier count. */
export function replaceCashCount(context: RuleContext, shiftId: string, countedCash: Money): void {
  const previousCash = requireShift(context, shiftId).countedCash;
  updateShift(context, shiftId, { countedCash });
  // A correction is not blind, and can clear its author's own shortage.
  if (previousCash !== null && previousCash !== countedCash)
    flagRecord(context, { code: 'cash_count_corrected', shiftId, previousCash });
}

/** Sets `field` of a shift's tally and flags the record, unless `amount` is omitted or unchanged. */
export function replaceTallyAmount(
  context: RuleContext,
  shiftId: string,
  field: TypedTallyField,
  amount: Money | undefined
): void {
  const previousAmount = requireShift(context, shiftId).tally[field];
  if (amount === undefined || amount === previousAmount) return;
  addToTally(context, shiftId, field, amount - previousAmount);
  flagRecord(context, { code: 'tally_corrected', field, previousAmount, amount }, field);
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
    const { countedCash } = requireShift(context, shiftId);
    if (countedCash === null) throw new Refusal('not_closed', { id: shiftId });
    replaceCashCount(context, shiftId, data.countedCash);
    for (const field of TYPED_TALLY_FIELDS)
      replaceTallyAmount(context, shiftId, field, data[field]);
  },
});
