// Detects a typed cost that is probably a mistake.
import type { UnitCost } from '../unitCost';

const MAX_COST_CHANGE_PERCENT = 20n;

type CostWarning = 'zero' | 'increase' | 'decrease';

/** Compares per recipe unit. A decrease counts too, since a missing zero is the usual mistake. */
export function getCostWarning(
  current: UnitCost | null | undefined,
  typed: UnitCost
): CostWarning | null {
  if (typed.amount === 0) return 'zero';
  if (!current) return null;
  const before = BigInt(current.amount) * BigInt(typed.qty);
  const after = BigInt(typed.amount) * BigInt(current.qty);
  if (after * 100n > before * (100n + MAX_COST_CHANGE_PERCENT)) return 'increase';
  if (after * 100n < before * (100n - MAX_COST_CHANGE_PERCENT)) return 'decrease';
  return null;
}
