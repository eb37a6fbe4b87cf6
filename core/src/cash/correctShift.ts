import type { Money } from '../money';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { closeShift } from './closeShift';
import { requireShift, updateShift } from './shifts';

/** Sets a closed shift's `countedCash`, and flags the record if that changes an earlier count. */
export function replaceCashCount(context: RuleContext, shiftId: string, countedCash: Money): void {
  const previousCash = requireShift(context, shiftId).countedCash;
  updateShift(context, shiftId, { countedCash });
  // A correction is not blind, and can clear its author's own shortage.
  if (previousCash !== null && previousCash !== countedCash)
    flagRecord(context, { code: 'cash_count_corrected', shiftId, previousCash });
}

/** Replaces a mistyped count. The difference is booked as a correcting loss and charge. */
export const correctShift = defineRecord({
  permission: 'supervise',
  schema: closeShift.schema,

  checkAndMove(context, { shiftId, countedCash }) {
    if (requireShift(context, shiftId).countedCash === null)
      throw new Refusal('not_closed', { id: shiftId });
    replaceCashCount(context, shiftId, countedCash);
  },
});
