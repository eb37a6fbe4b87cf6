import { listRunOutputs } from '@loafbook/core/production/outputs';
import {
  getNextStage,
  listRunsInProgress,
  listUnpackedRuns,
} from '@loafbook/core/production/stages';

import { pickOutletId, type Actions } from './action';

export const productionActions = {
  'run.start': {
    weight: 4,
    buildData(context) {
      const { runtime, books } = context;
      const recipe = runtime.pickElement(books.listRows('recipe'));
      const batches = runtime.random.pickone([0.5, 1, 1.333, 2]);
      return recipe && { recipeId: recipe.id, outletId: pickOutletId(context), batches };
    },
  },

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
    buildData({ runtime, books }) {
      const run = runtime.pickElement(
        listUnpackedRuns(books).filter(({ stage }) => stage === 'packaging')
      );
      if (!run) return undefined;
      const outputs = listRunOutputs(books, run.id).map(({ productItemId, expected }) => ({
        itemId: productItemId,
        units: runtime.pickInteger(0, expected + 2),
      }));
      return { runId: run.id, outputs };
    },
  },
} satisfies Partial<Actions>;
