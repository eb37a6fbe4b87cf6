// The expenses that a shift's cash paid.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { omitVoidedExpenses } from '@loafbook/core/finance/expenses';
import type { Expense } from '@loafbook/core/finance/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListCard, ListRow, SectionHeading } from '@/ui';

import { joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';

function selectPayOuts(books: Books, shiftId: string): Expense[] {
  return sortBy(
    omitVoidedExpenses(books.findRows('expense', 'shiftId', shiftId)),
    (expense) => expense.createdAt
  );
}

export function PayOutList({ shiftId }: { shiftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const payOuts = useBooks(selectPayOuts, shiftId);
  if (payOuts.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('cash.result.payOuts')}</SectionHeading>
      <ListCard>
        {payOuts.map(({ id, category, note, amount, createdAt }) => (
          <ListRow
            key={id}
            title={category}
            subtitle={joinDetails(formatInstant(createdAt), note)}
            value={formatMoney(amount)}
          />
        ))}
      </ListCard>
    </>
  );
}
