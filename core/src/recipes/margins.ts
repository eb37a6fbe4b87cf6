import { scaleInteger } from '../arithmetic';
import type { Money } from '../money';
import { ONE_RECIPE_UNIT } from '../quantity';
import { getBakerySetting, type Bakery } from '../team/tables';
import { calculateValue, type UnitCost } from '../unitCost';

export type MarginStatus = 'healthy' | 'low' | 'negative';

export interface Margin {
  /** (price − cost) ÷ price, rounded to a whole percentage for display. */
  percent: number;
  status: MarginStatus;
}

/** Compares unrounded, so that 14.9% is low although it displays as 15%. */
function isMarginBelow(price: Money, unitCost: UnitCost, percent: number): boolean {
  const revenue = BigInt(price) * BigInt(unitCost.qty);
  const cost = BigInt(unitCost.amount) * BigInt(ONE_RECIPE_UNIT);
  return (revenue - cost) * 100n < revenue * BigInt(percent);
}

function getMarginStatus(price: Money, unitCost: UnitCost, minPercent: number): MarginStatus {
  if (isMarginBelow(price, unitCost, 0)) return 'negative';
  return isMarginBelow(price, unitCost, minPercent) ? 'low' : 'healthy';
}

/** Returns the margin on one unit sold at `price`, which must be positive. */
export function calculateMargin(
  price: Money,
  unitCost: UnitCost,
  bakery: Pick<Bakery, 'minMarginPercent'>
): Margin {
  const minMarginPercent = getBakerySetting(bakery, 'minMarginPercent');
  const profit = price - calculateValue(ONE_RECIPE_UNIT, unitCost);
  return {
    percent: scaleInteger(profit, 100, price),
    status: getMarginStatus(price, unitCost, minMarginPercent),
  };
}
