import { z } from 'zod';

import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import { ZERO_MONEY } from '../money';
import { calculateOutputUnitCost } from '../recipes/costing';
import { Refusal } from '../records/refusal';
import { createUniqueItemLinesSchema, idSchema, unitsSchema } from '../schemas';
import type { UnitCost } from '../unitCost';
import type { RunOutput } from './tables';

export function getRunOutputId(runId: string, productId: string): string {
  return deriveRowId(runId, `output:${productId}`);
}

export function listRunOutputs(books: Books, runId: string): RunOutput[] {
  return sortBy(books.findRows('runOutput', 'runId', runId), (output) => output.ordinal);
}

/** Zero until the run is packed. */
export function getPackedUnits({ actual }: Pick<RunOutput, 'actual'>): number {
  return actual ?? 0;
}

/** Divides by expected units, not actual, so missing units show as a loss instead of as cost. */
export function getFrozenUnitCost(output: RunOutput): UnitCost {
  return calculateOutputUnitCost(output.costShare ?? ZERO_MONEY, output.expected);
}

export const outputCountsSchema = createUniqueItemLinesSchema(
  z.object({ itemId: idSchema, units: unitsSchema })
);

/** Pairs every output of the run with its count. A missing or unknown product is refused. */
export function matchOutputCounts(
  books: Books,
  runId: string,
  counts: z.output<typeof outputCountsSchema>
): { output: RunOutput; units: number }[] {
  const outputs = listRunOutputs(books, runId);
  if (counts.length !== outputs.length) throw new Refusal('outputs_mismatch', { runId });
  return outputs.map((output) => {
    const count = counts.find(({ itemId }) => itemId === output.productItemId);
    if (!count) throw new Refusal('outputs_mismatch', { runId });
    return { output, units: count.units };
  });
}
