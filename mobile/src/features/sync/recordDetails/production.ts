import type { Books } from '@loafbook/core/books/books';
import { formatBatches } from '@loafbook/core/recipes/scaling';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../../shared/names';
import { describeUnits } from './lines';
import type { DetailBuilders } from './types';

function getRunName(books: Books, runId: string): string | undefined {
  const run = books.getRow('productionRun', runId);
  return run && getRowName(books, 'recipe', run.recipeId);
}

export const productionDetails = {
  'run.start': ({ recipeId, batches, outletId }, books) => {
    const recipe = books.getRow('recipe', recipeId);
    const batchesLabel = recipe && formatBatches(batches, recipe.batchLabel);
    return {
      subtitle: joinDetails(recipe?.name, batchesLabel, getRowName(books, 'outlet', outletId)),
    };
  },
  'run.advance': ({ runId, to }, books) => ({
    subtitle: joinDetails(getRunName(books, runId), i18next.t(`production.stages.${to}.name`)),
  }),
  'run.pack': ({ runId, outputs }, books) => ({
    subtitle: joinDetails(getRunName(books, runId), describeUnits(books, outputs)),
  }),
} satisfies Partial<DetailBuilders>;
