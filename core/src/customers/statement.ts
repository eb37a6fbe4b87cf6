// A ledger in the order that things happened. An entry's stored `balanceAfter` follows posting order
// instead, so it does not chain across a late record.
import type { Instant } from '../calendar';
import { sumMoney, toMoney, type Money } from '../money';
import type { CustomerEntry } from './tables';

export interface LedgerLine {
  entry: CustomerEntry;
  runningBalance: Money;
}

export interface Statement {
  opening: Money;
  charged: Money;
  cleared: Money;
  closing: Money;
  /** Oldest first. */
  lines: LedgerLine[];
}

function sumAmounts(entries: readonly CustomerEntry[]): Money {
  return sumMoney(entries, ({ amount }) => amount);
}

/** Works back from `closingBalance`. `entries` must be newest first and have no gaps. */
export function listLedgerLines(
  entries: readonly CustomerEntry[],
  closingBalance: Money
): LedgerLine[] {
  let runningBalance = closingBalance;
  return entries.map((entry) => {
    const line = { entry, runningBalance };
    runningBalance = toMoney(runningBalance - entry.amount);
    return line;
  });
}

/** Covers [`start`, `end`). `entries` must be newest first and complete from `start` until now. */
export function buildStatement(
  entries: readonly CustomerEntry[],
  currentBalance: Money,
  { start, end }: { start: Instant; end: Instant }
): Statement {
  const laterEntries = entries.filter(({ createdAt }) => createdAt >= end);
  const periodEntries = entries.filter(({ createdAt }) => createdAt >= start && createdAt < end);
  const closing = toMoney(currentBalance - sumAmounts(laterEntries));
  const opening = toMoney(closing - sumAmounts(periodEntries));
  const charged = sumAmounts(periodEntries.filter(({ amount }) => amount > 0));
  return {
    opening,
    charged,
    cleared: toMoney(opening + charged - closing),
    closing,
    lines: listLedgerLines(periodEntries, closing).reverse(),
  };
}
