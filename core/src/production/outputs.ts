import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import { ZERO_MONEY } from '../money';
import { calculateOutputUnitCost } from '../recipes/costing';
import type { UnitCost } from '../unitCost';
import type { RunOutput } from './tables';

export function getRunOutputId(runId: string, productId: string): string {
  return deriveRowId(runId, `output:${productId}`);
}

export function listRunOutputs(books: Books, runId: string): RunOutput[] {
  return sortBy(books.findRows('runOutput', 'runId', runId), (output) => output.ordinal);
}

/** Divides by expected units, not actual, so missing units show as a loss instead of as cost. */
export function getFrozenUnitCost(output: RunOutput): UnitCost {
  return calculateOutputUnitCost(output.costShare ?? ZERO_MONEY, output.expected);
}
