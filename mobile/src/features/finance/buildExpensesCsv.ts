import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';

import { buildHistoryCsv, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';

import { listExpenses } from './listExpenses';

export function buildExpensesCsv(
  filter: HistoryFilter<'expense'>,
  category?: string
): Promise<CsvContent> {
  return buildHistoryCsv('expense', filter, (entries, books) =>
    listExpenses(entries, category).map((expense): CsvRecord => ({
      date: expense.date,
      category: expense.category,
      amount: toMoneyCell(expense.amount),
      note: expense.note,
      outlet: expense.outletId && getRowName(books, 'outlet', expense.outletId),
      person: getUserName(books, expense.userId),
    }))
  );
}
