// A run joined with the names that its card and sheets show.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { listRunOutputs } from '@loafbook/core/production/outputs';
import type { ProductionRun, RunOutput } from '@loafbook/core/production/tables';
import { formatBatches } from '@loafbook/core/recipes/scaling';

import { getRowName, getUserName } from '@/features/shared/names';

export interface NamedOutput extends RunOutput {
  name: string;
}

export interface RunView {
  recipeName: string;
  batchesLabel: string;
  starterName: string;
  /** Null in a bakery with one outlet. */
  outletName: string | null;
  outputs: NamedOutput[];
}

export function selectRunView(
  books: Books,
  run: ProductionRun,
  outputs: RunOutput[] = listRunOutputs(books, run.id)
): RunView {
  const recipe = requireRow(books, 'recipe', run.recipeId);
  const hasSeveralOutlets = books.listRows('outlet').length > 1;
  return {
    recipeName: recipe.name,
    batchesLabel: formatBatches(run.batches, recipe.batchLabel),
    starterName: getUserName(books, run.startedBy),
    outletName: hasSeveralOutlets ? getRowName(books, 'outlet', run.outletId) : null,
    outputs: sortBy(outputs, ({ ordinal }) => ordinal).map((output) => ({
      // A correction to a pruned run reaches the device's books, but not a page already fetched.
      ...(books.getRow('runOutput', output.id) ?? output),
      name: getRowName(books, 'item', output.productItemId),
    })),
  };
}
