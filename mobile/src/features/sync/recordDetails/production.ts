import type { Books } from '@loafbook/core/books/books';
import { formatBatches } from '@loafbook/core/recipes/scaling';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../../shared/names';
import { describeUnits } from './lines';
import type { DetailBuilders, ParsedData } from './types';

export function getRunName(books: Books, runId: string): string | undefined {
  const run = books.getRow('productionRun', runId);
  return run && getRowName(books, 'recipe', run.recipeId);
}

function describeRunStart(
  { recipeId, batches, outletId }: ParsedData<'run.start'>,
  books: Books
): string {
  const recipe = books.getRow('recipe', recipeId);
  const batchesLabel = recipe && formatBatches(batches, recipe.batchLabel);
  return joinDetails(recipe?.name, batchesLabel, getRowName(books, 'outlet', outletId));
}

export const productionDetails = {
  'run.start': (start, books) => ({ subtitle: describeRunStart(start, books) }),
  'run.advance': ({ runId, to }, books) => ({
    subtitle: joinDetails(getRunName(books, runId), i18next.t(`production.stages.${to}.name`)),
  }),
  'run.pack': ({ runId, outputs }, books) => ({
    subtitle: joinDetails(getRunName(books, runId), describeUnits(books, outputs)),
  }),
  'run.bake': (bake, books) => ({
    subtitle: joinDetails(describeRunStart(bake, books), describeUnits(books, bake.outputs)),
  }),
  'run.cancel': ({ runId, reason }, books) => ({
    subtitle: joinDetails(getRunName(books, runId), reason),
  }),
  'run.correct': ({ runId, outputs, reason }, books) => ({
    subtitle: joinDetails(getRunName(books, runId), describeUnits(books, outputs)),
    lines: [{ label: i18next.t('sync.fields.reason'), detail: reason }],
  }),
} satisfies Partial<DetailBuilders>;
