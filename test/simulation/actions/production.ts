import { listRunOutputs } from '@loafbook/core/production/outputs';
import {
  getNextStage,
  listRunsInProgress,
  listUnpackedRuns,
} from '@loafbook/core/production/stages';
import { getRecipeContent } from '@loafbook/core/recipes/content';

import { pickOutletId, type ActionContext, type Actions } from './action';

function buildRun(context: ActionContext) {
  const { runtime, books } = context;
  const recipe = runtime.pickElement(books.listRows('recipe'));
  const batches = runtime.random.pickone([0.5, 1, 1.333, 2]);
  return recipe && { recipeId: recipe.id, outletId: pickOutletId(context), batches };
}

function buildCounts({ runtime, books }: ActionContext, runId: string) {
  const outputs = listRunOutputs(books, runId).map(({ productItemId, expected }) => ({
    itemId: productItemId,
    units: runtime.pickInteger(0, expected + 2),
  }));
  return { runId, outputs };
}

export const productionActions = {
  'run.start': { weight: 4, buildData: buildRun },

  'run.advance': {
    weight: 10,
    buildData({ runtime, books }) {
      const run = runtime.pickElement(listRunsInProgress(books));
      const to = run && getNextStage(run.stage);
      return to ? { runId: run.id, to } : undefined;
    },
  },

  'run.pack': {
    weight: 15,
    buildData(context) {
      const { runtime, books } = context;
      const run = runtime.pickElement(
        listUnpackedRuns(books).filter(({ stage }) => stage === 'packaging')
      );
      return run && buildCounts(context, run.id);
    },
  },

  'run.cancel': {
    weight: 3,
    buildData({ runtime, books }) {
      const run = runtime.pickElement(books.listRows('productionRun'));
      return run && { runId: run.id, reason: 'Burnt', seenPacked: run.packedAt !== null };
    },
  },

  'run.correct': {
    weight: 3,
    buildData(context) {
      const run = context.runtime.pickElement(
        context.books.listRows('productionRun').filter(({ packedAt }) => packedAt)
      );
      return run && { ...buildCounts(context, run.id), reason: 'Miscounted' };
    },
  },

  'run.bake': {
    weight: 2,
    buildData(context) {
      const { runtime, books } = context;
      const run = buildRun(context);
      if (!run) return undefined;
      const outputs = getRecipeContent(books, run.recipeId).outputs.map(
        ({ itemId, expectedUnits }) => ({ itemId, units: runtime.pickInteger(0, expectedUnits) })
      );
      return { ...run, recipeVersionId: books.getRow('recipe', run.recipeId)?.versionId, outputs };
    },
  },
} satisfies Partial<Actions>;
