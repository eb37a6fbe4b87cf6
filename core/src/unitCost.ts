import { scaleInteger } from './arithmetic';
import { LIMITS } from './limits';
import { toMoney, ZERO_MONEY, type Money } from './money';
import type { Quantity } from './quantity';

/** `amount` buys `qty`. It stays a ratio because ₦4,100 ÷ 30 eggs has no exact value in kobo. */
export interface UnitCost {
  amount: Money;
  qty: Quantity;
}

/** Values `qty` at `unitCost`. An unknown cost contributes nothing. */
export function calculateValue(qty: Quantity, unitCost: UnitCost | null | undefined): Money {
  return unitCost ? toMoney(scaleInteger(qty, unitCost.amount, unitCost.qty)) : ZERO_MONEY;
}

/** A quantity and a cost may each be within its limit while their product overflows `calculateValue`. */
export function exceedsMoneyLimit(qty: Quantity, unitCost: UnitCost): boolean {
  return (Math.abs(qty) / unitCost.qty) * unitCost.amount > LIMITS.money;
}

export function isHigherUnitCost(left: UnitCost, right: UnitCost): boolean {
  return BigInt(left.amount) * BigInt(right.qty) > BigInt(right.amount) * BigInt(left.qty);
}

export function isSameUnitCost(left?: UnitCost | null, right?: UnitCost | null): boolean {
  if (!left || !right) return !left && !right;
  return !isHigherUnitCost(left, right) && !isHigherUnitCost(right, left);
}
