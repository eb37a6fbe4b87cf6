import { scaleInteger, sumBy } from '../arithmetic';
import { formatDecimal } from '../decimal';
import { toMoney, type Money } from '../money';
import { convertUnitsToQuantity } from '../quantity';
import { calculateValue } from '../unitCost';
import { getFrozenUnitCost, getPackedUnits } from './outputs';
import type { RunOutput } from './tables';

export type YieldStatus = 'good' | 'amber' | 'red';

export interface Yield {
  expected: number;
  actual: number;
  status: YieldStatus;
}

const AMBER_BELOW_PERCENT = 95;
const RED_BELOW_PERCENT = 85;
const HIGH_ABOVE_PERCENT = 105;
const IMPLAUSIBLE_FACTOR = 2;

/** Compares in integers, so that 94.96% is amber although it displays as 95%. */
function getYieldStatus(actual: number, expected: number): YieldStatus {
  if (actual * 100 < expected * RED_BELOW_PERCENT) return 'red';
  return actual * 100 < expected * AMBER_BELOW_PERCENT ? 'amber' : 'good';
}

export function calculateYield(outputs: readonly Pick<RunOutput, 'expected' | 'actual'>[]): Yield {
  const expected = sumBy(outputs, (output) => output.expected);
  const actual = sumBy(outputs, getPackedUnits);
  return { expected, actual, status: getYieldStatus(actual, expected) };
}

/** Formats as "92.9%". */
export function formatYield({ actual, expected }: Yield): string {
  return `${formatDecimal(scaleInteger(actual, 1000, expected), 1)}%`;
}

/** The part of the output's cost share that became no stock. Extra units make it negative. */
export function calculateYieldLoss(output: RunOutput): Money {
  const unitCost = getFrozenUnitCost(output);
  const packedValue = calculateValue(convertUnitsToQuantity(getPackedUnits(output)), unitCost);
  return toMoney(unitCost.amount - packedValue);
}

/** Marks one product under 95% or over 105%, which the run's total could hide. */
export function getOutputDeviation({
  expected,
  actual,
}: Pick<RunOutput, 'expected' | 'actual'>): 'under' | 'over' | null {
  if (actual === null) return null;
  if (actual * 100 > expected * HIGH_ABOVE_PERCENT) return 'over';
  return getYieldStatus(actual, expected) === 'good' ? null : 'under';
}

/** Over double or under half of `expected`, as an extra or a missing digit makes a count. */
export function isImplausibleCount(actual: number, expected: number): boolean {
  return actual > expected * IMPLAUSIBLE_FACTOR || actual * IMPLAUSIBLE_FACTOR < expected;
}
