import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { closeShift } from './closeShift';
import { requireShift, updateShift } from './shifts';

/** Replaces a mistyped count. The difference is booked as a correcting loss and charge. */
export const correctShift = defineRecord({
  permission: 'supervise',
  schema: closeShift.schema,

  checkAndMove(context, { shiftId, countedCash }) {
    if (requireShift(context, shiftId).status === 'open')
      throw new Refusal('not_closed', { id: shiftId });
    updateShift(context, shiftId, { countedCash });
  },
});
