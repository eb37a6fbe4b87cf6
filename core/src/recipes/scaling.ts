import { z } from 'zod';

import { scaleInteger } from '../arithmetic';
import { groupBy } from '../collections';
import { formatDecimal } from '../decimal';
import { LIMITS } from '../limits';
import { joinCountAndNoun, sumQuantity, toQuantity } from '../quantity';
import type { Ingredient, RecipeContent } from './tables';

function toThousandths(batches: number): number {
  return Math.round(batches * 1000);
}

export const batchesSchema = z
  .number()
  .positive()
  .max(LIMITS.batches)
  .refine((batches) => toThousandths(batches) / 1000 === batches, 'At most three decimals');

/** Adds up the lines of an item that is listed more than once. */
function mergeIngredients(lines: readonly Ingredient[]): Ingredient[] {
  return [...groupBy(lines, (line) => line.itemId)].map(([itemId, itemLines]) => ({
    itemId,
    qty: sumQuantity(itemLines, (line) => line.qty),
  }));
}

/** Multiplies one batch by `batches`, with one line per item and whole expected units. */
export function scaleRecipe(content: RecipeContent, batches: number): RecipeContent {
  const thousandths = toThousandths(batches);
  return {
    lines: mergeIngredients(content.lines).map(({ itemId, qty }) => ({
      itemId,
      qty: toQuantity(scaleInteger(qty, thousandths, 1000)),
    })),
    outputs: content.outputs.map(({ itemId, expectedUnits }) => ({
      itemId,
      expectedUnits: scaleInteger(expectedUnits, thousandths, 1000),
    })),
  };
}

/** Formats 3 of "1 mix" as "3 mixes", and 3 of "2 trays" as "3 × 2 trays". */
export function formatBatches(batches: number, batchLabel: string): string {
  const count = formatDecimal(toThousandths(batches), 3);
  const noun = batchLabel.replace(/^(1|one|an?) /i, '');
  const isMeasure = /^(\d|(kg|g|l|ml)\b)/i.test(noun);
  return isMeasure ? `${count} × ${batchLabel}` : joinCountAndNoun(count, noun);
}
