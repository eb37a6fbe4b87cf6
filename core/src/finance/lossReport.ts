// Losses ranked by cause and by the person who held the stock or cash.
import { scaleInteger } from '../arithmetic';
import { groupBy, sortBy } from '../collections';
import { sumMoney, toMoney, type Money } from '../money';
import type { LossCause } from './tables';
import type { TotalSum } from './totalsQuery';

type LossSum = TotalSum<'lossTotal', 'cause' | 'userId'>;

export const LOSS_GROUP_FIELDS = ['cause', 'userId'] as const;
export type LossGroupField = (typeof LOSS_GROUP_FIELDS)[number];

/** The revenue that a loss rate is quoted against: 100 in the bakery's currency. */
export const LOSS_RATE_BASE = toMoney(10_000);

interface LossGroup<Key> {
  key: Key;
  /** Net of recoveries, so it may be zero or negative. */
  amount: Money;
  /** Largest first. */
  parts: LossSum[];
}

/** Each list is largest first, and adds up to `total`. */
export interface LossReport {
  total: Money;
  byCause: LossGroup<LossCause>[];
  byPerson: LossGroup<string>[];
}

function rankGroups<Key extends string>(
  sums: readonly LossSum[],
  getKey: (sum: LossSum) => Key
): LossGroup<Key>[] {
  const groups = [...groupBy(sums, getKey)].map(([key, parts]) => ({
    key,
    amount: sumMoney(parts, ({ amount }) => amount),
    parts: sortBy(parts, ({ amount }) => -amount),
  }));
  return sortBy(
    groups,
    ({ amount }) => -amount,
    ({ key }) => key
  );
}

export function buildLossReport(sums: readonly LossSum[]): LossReport {
  return {
    total: sumMoney(sums, ({ amount }) => amount),
    byCause: rankGroups(sums, ({ cause }) => cause),
    byPerson: rankGroups(sums, ({ userId }) => userId),
  };
}

/** Returns the loss per `LOSS_RATE_BASE` of revenue, or null unless both amounts are positive. */
export function calculateLossRate(loss: Money, revenue: Money): Money | null {
  return loss > 0 && revenue > 0 ? toMoney(scaleInteger(loss, LOSS_RATE_BASE, revenue)) : null;
}

/** A run above its expected units is a gain, not the recovery of an earlier loss. */
export function isExtraYield(cause: LossCause, amount: number): boolean {
  return cause === 'yield' && amount < 0;
}
