import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { closeShift } from './closeShift';
import { requireShift, updateShift } from './shifts';

/** Replaces a mistyped count. The difference is booked as a correcting loss and charge. */
export const correctShift = defineRecord({
  permission: 'supervise',
  schema: closeShift.schema,

  checkAndMove(context, { shiftId, countedCash }) {
    const previousCash = requireShift(context, shiftId).countedCash;
    if (previousCash === null) throw new Refusal('not_closed', { id: shiftId });
    if (countedCash === previousCash) return;
    updateShift(context, shiftId, { countedCash });
    // A correction is not blind, and can clear its author's own shortage.
    flagRecord(context, { code: 'cash_count_corrected', shiftId, previousCash });
  },
});
