// At each scheduled hour the baker moves the earlier runs on by one stage and starts the next.
import type { Day, Instant } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { listRunOutputs } from '@loafbook/core/production/outputs';
import { getNextStage, listRunsInProgress } from '@loafbook/core/production/stages';

import type { Task, TaskContext } from '../activity';
import { PRODUCTION_SCHEDULE, type ScheduledRun } from '../catalogue/schedule';
import { getSampleId } from '../ids';
import { getUnitsOnHand } from '../stock';

const MAX_START_DELAY_HOURS = 0.25;
const CANCELLATION_HOUR = 8;
const YIELD_RATIOS = [1, 0.98, 0.96, 0.91, 0.82];
const YIELD_WEIGHTS = [45, 28, 17, 8, 2];

function getSampleRunId(startedAt: Instant): string {
  return getSampleId('productionRun', startedAt);
}

function packRun({ books, random, submitRecord }: TaskContext, runId: string): void {
  const yieldRatio = random.weighted(YIELD_RATIOS, YIELD_WEIGHTS);
  const outputs = listRunOutputs(books, runId).map(({ productItemId, expected }) => ({
    itemId: productItemId,
    units: Math.round(expected * yieldRatio),
  }));
  submitRecord('production', 'run.pack', { runId, outputs });
}

/** Runs that were started in the app stay where they are. */
function advanceSampleRuns(context: TaskContext): void {
  const sampleRuns = listRunsInProgress(context.books).filter(
    (run) => run.id === getSampleRunId(run.startedAt)
  );
  for (const run of sortBy(sampleRuns, ({ startedAt }) => startedAt)) {
    const to = getNextStage(run.stage);
    if (to === 'ready' && run.packedAt === null) packRun(context, run.id);
    if (to) context.submitRecord('production', 'run.advance', { runId: run.id, to });
  }
}

/** Bakes more of what has sold out and less of what is left over. */
function chooseBatchCount(context: TaskContext, { recipe, outlet }: ScheduledRun): number {
  const batchesOnHand = Math.min(
    ...recipe.outputs.map(({ itemId, units }) => getUnitsOnHand(context, itemId, outlet) / units)
  );
  if (batchesOnHand < 0.4) return 1.5;
  return batchesOnHand > 1.2 ? 0.5 : 1;
}

function startRun(context: TaskContext, scheduledRun: ScheduledRun): void {
  const recipe = context.books.getRow('recipe', scheduledRun.recipe.id);
  if (!recipe?.active) return;
  const data = {
    recipeId: recipe.id,
    recipeVersionId: recipe.versionId,
    outletId: context.outletIds[scheduledRun.outlet],
    batches: chooseBatchCount(context, scheduledRun),
  };
  context.submitRecord('production', 'run.start', data, { id: getSampleRunId(context.at) });
}

/** Starts the wrong batch size and cancels it in Mixing, which leaves stock unchanged. */
function cancelMistakenRun(context: TaskContext, { recipe, outlet }: ScheduledRun): void {
  if (!context.books.getRow('recipe', recipe.id)?.active) return;
  const runId = getSampleId('productionRun', `cancelled:${context.at}`);
  const data = { recipeId: recipe.id, outletId: context.outletIds[outlet], batches: 0.5 };
  context.submitRecord('production', 'run.start', data, { id: runId });
  context.submitRecord('production', 'run.cancel', { runId, reason: 'Wrong batch size' });
}

export function planProduction(day: Day, random: Chance.Chance): Task[] {
  const hasCancellation = new Date(day).getUTCDate() % 2 === 1;
  return PRODUCTION_SCHEDULE.map((scheduledRun) => ({
    hour: scheduledRun.hour + random.floating({ min: 0, max: MAX_START_DELAY_HOURS }),
    execute(context) {
      advanceSampleRuns(context);
      if (hasCancellation && scheduledRun.hour === CANCELLATION_HOUR) {
        cancelMistakenRun(context, scheduledRun);
      }
      startRun(context, scheduledRun);
    },
  }));
}
