import { sortBy } from '@loafbook/core/collections';
import { isSameCategory, omitVoidedExpenses } from '@loafbook/core/finance/expenses';
import type { Expense } from '@loafbook/core/finance/tables';
import type { HistoryEntry } from '@loafbook/core/history/entries';

/** Lists the expenses that are not voided, newest first. */
export function listExpenses(entries: HistoryEntry<'expense'>[], category?: string): Expense[] {
  const matches = omitVoidedExpenses(entries.map(({ row }) => row)).filter(
    (expense) => !category || isSameCategory(expense.category, category)
  );
  return sortBy(
    matches,
    ({ date }) => date,
    ({ createdAt }) => createdAt
  ).reverse();
}
