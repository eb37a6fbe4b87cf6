import { defineRecord } from '../records/recordDefinition';
import { advanceRun } from './advanceRun';
import { packRun } from './packRun';
import { startRun } from './startRun';

/** Starts, packs and finishes a run in one record, for a bake that is already done. */
export const bakeRun = defineRecord({
  permission: 'runProduction',
  schema: startRun.schema.extend(packRun.schema.omit({ runId: true }).shape),

  checkAndMove(context, bake) {
    const runId = context.recordId;
    startRun.checkAndMove(context, bake);
    advanceRun.checkAndMove(context, { runId, to: 'baking' });
    advanceRun.checkAndMove(context, { runId, to: 'packaging' });
    packRun.checkAndMove(context, { ...bake, runId });
    advanceRun.checkAndMove(context, { runId, to: 'ready' });
  },

  applyCosts(context, bake) {
    startRun.applyCosts?.(context, bake);
    packRun.applyCosts?.(context, { ...bake, runId: context.recordId });
  },
});
