import { sumBy } from '../arithmetic';
import { calculateCashShort } from '../cash/shifts';
import type { Shift } from '../cash/tables';
import { sumMoney, toMoney, type Money } from '../money';
import type { TripLine } from './tables';

/** No field is negative, because a surplus of one product or of cash offsets no shortage. */
export interface TripResult {
  shortUnits: number;
  surplusUnits: number;
  cashShort: Money;
  cashOver: Money;
  /** What the trip charges to its driver: missing units at retail, plus `cashShort`. */
  totalShort: Money;
}

export function calculateTripResult(
  lines: readonly Pick<TripLine, 'shortage' | 'retailPrice'>[],
  shift: Shift
): TripResult {
  const cashDifference = calculateCashShort(shift);
  const cashShort = toMoney(Math.max(cashDifference, 0));
  const shortageValue = sumMoney(
    lines,
    (line) => Math.max(line.shortage, 0) * (line.retailPrice ?? 0)
  );
  return {
    shortUnits: sumBy(lines, (line) => Math.max(line.shortage, 0)),
    surplusUnits: sumBy(lines, (line) => Math.max(-line.shortage, 0)),
    cashShort,
    cashOver: toMoney(Math.max(-cashDifference, 0)),
    totalShort: toMoney(shortageValue + cashShort),
  };
}
