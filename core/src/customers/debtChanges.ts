// How customers' debt changed over a period, by the kind of ledger entry.
import type { HistoryEntry } from '../history/entries';
import { sumMoney, type Money } from '../money';
import { CUSTOMER_ENTRY_KINDS, type CustomerEntryKind } from './tables';

/** A positive amount raised what customers owe. */
export type DebtChanges = Record<CustomerEntryKind, Money>;

export function mergeDebtChanges(parts: readonly Partial<DebtChanges>[]): DebtChanges {
  const sums = CUSTOMER_ENTRY_KINDS.map((kind) => [
    kind,
    sumMoney(parts, (part) => part[kind] ?? 0),
  ]);
  return Object.fromEntries(sums) as DebtChanges;
}

export function sumDebtChanges(
  entries: readonly Pick<HistoryEntry<'customerEntry'>, 'row'>[]
): DebtChanges {
  return mergeDebtChanges(entries.map(({ row }) => ({ [row.kind]: row.amount })));
}
