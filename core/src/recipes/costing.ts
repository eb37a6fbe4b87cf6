// What a batch costs, and how that cost divides between its products.
import { sumBy } from '../arithmetic';
import { requireRow, type Books } from '../books/books';
import { allocateMoney, sumMoney, type Money } from '../money';
import { convertUnitsToQuantity } from '../quantity';
import type { Item } from '../stock/tables';
import { calculateValue, type UnitCost } from '../unitCost';
import type { ExpectedOutput, Ingredient, RecipeContent } from './tables';

interface PricedOutput extends ExpectedOutput {
  retailPrice: Money | null | undefined;
}

interface OutputCost extends ExpectedOutput {
  share: Money;
  unitCost: UnitCost;
}

export interface RecipeCost {
  /** `cost` is null where the item has no price. */
  lines: (Ingredient & { cost: Money | null })[];
  /** The sum of the known line costs. It is only a lower bound unless `isComplete`. */
  batchCost: Money;
  isComplete: boolean;
  outputs: OutputCost[];
  /** Batch cost over all expected units, whatever the product. Null without outputs. */
  averageUnitCost: UnitCost | null;
}

export function calculateOutputUnitCost(share: Money, expectedUnits: number): UnitCost {
  return { amount: share, qty: convertUnitsToQuantity(expectedUnits) };
}

/**
 * Shares `cost` by expected units × retail price, or by units alone if any output has no price.
 * Every `expectedUnits` must be positive.
 */
export function allocateBatchCost(cost: Money, outputs: readonly PricedOutput[]): OutputCost[] {
  const getUnits = (output: PricedOutput): bigint => BigInt(output.expectedUnits);
  const getRetailValue = (output: PricedOutput): bigint =>
    getUnits(output) * BigInt(output.retailPrice ?? 0);
  const getWeight = outputs.every((output) => getRetailValue(output) > 0n)
    ? getRetailValue
    : getUnits;

  return allocateMoney(cost, outputs, getWeight).map(({ element, share }) => ({
    itemId: element.itemId,
    expectedUnits: element.expectedUnits,
    share,
    unitCost: calculateOutputUnitCost(share, element.expectedUnits),
  }));
}

/** Costs `content` at the items' current prices and, by default, their current costs. */
export function calculateRecipeCost(
  books: Books,
  content: RecipeContent,
  getUnitCost = (item: Item): Item['unitCost'] => item.unitCost
): RecipeCost {
  const lines = content.lines.map((line) => {
    const unitCost = getUnitCost(requireRow(books, 'item', line.itemId));
    return { ...line, cost: unitCost ? calculateValue(line.qty, unitCost) : null };
  });
  const outputs = content.outputs
    .filter((output) => output.expectedUnits > 0)
    .map((output) => ({
      ...output,
      retailPrice: requireRow(books, 'item', output.itemId).retailPrice,
    }));
  const batchCost = sumMoney(lines, (line) => line.cost ?? 0);
  const totalUnits = sumBy(outputs, (output) => output.expectedUnits);
  return {
    lines,
    batchCost,
    isComplete: lines.every((line) => line.cost !== null),
    outputs: allocateBatchCost(batchCost, outputs),
    averageUnitCost: totalUnits > 0 ? calculateOutputUnitCost(batchCost, totalUnits) : null,
  };
}

/** Null if any ingredient has no price, or if the batch makes none of the product. */
export function getProductUnitCost(cost: RecipeCost, productId: string): UnitCost | null {
  const output = cost.outputs.find(({ itemId }) => itemId === productId);
  return output && cost.isComplete ? output.unitCost : null;
}
