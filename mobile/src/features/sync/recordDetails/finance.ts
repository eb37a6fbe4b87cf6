import type { Books } from '@loafbook/core/books/books';
import { formatDay } from '@loafbook/core/calendar';

import { i18next } from '@/i18n';

import { createOutletLine, omitEmptyLines } from './lines';
import type { DetailBuilders, ParsedData, RecordDetails } from './types';

function describeExpense(
  { category, amount, date, note, outletId }: Omit<ParsedData<'expense.add'>, 'shiftId' | 'tripId'>,
  books: Books
): RecordDetails {
  return {
    subtitle: category,
    amount,
    lines: omitEmptyLines([
      { label: category, detail: note, amount },
      { label: i18next.t('sync.fields.date'), detail: formatDay(date, 'withYear') },
      createOutletLine(books, outletId),
    ]),
  };
}

export const financeDetails = {
  'expense.add': describeExpense,
  'expense.void': ({ expenseId, replacement }, books) => {
    const original = books.getRow('expense', expenseId);
    const details = replacement && describeExpense(replacement, books);
    return {
      subtitle: original?.category,
      ...details,
      lines: [
        {
          label: i18next.t('finance.removed'),
          detail: original?.category,
          amount: original?.amount,
        },
        ...(details?.lines ?? []),
      ],
    };
  },
} satisfies Partial<DetailBuilders>;
