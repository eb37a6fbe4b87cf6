// The filtered total, and each category's share of it. A category's row filters the list.
import { formatDay } from '@loafbook/core/calendar';
import { isSameCategory, sumByCategory } from '@loafbook/core/finance/expenses';
import type { Expense } from '@loafbook/core/finance/tables';
import { sumMoney } from '@loafbook/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { useTotals } from '@/state/totals';
import { FigureRow, LeadCard, ListCard, ProgressBar, SectionHeading, Spinner } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { updateExpenseFilter, type ExpenseFilter } from './useExpenseFilter';

interface ExpenseSummaryProps {
  filter: ExpenseFilter;
  /** Every match, once all are loaded. Unlike the server's sums, they include unsent changes. */
  allExpenses: Expense[] | undefined;
}

export function ExpenseSummary({ filter, allExpenses }: ExpenseSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatDayRange } = useDateFormat();
  const { sums, status, firstDeviceDay } = useTotals('expenseTotal', filter, ['category']);
  if (!allExpenses && status === 'loading') return <Spinner />;
  const categorySums = sumByCategory(allExpenses ?? sums).filter(
    ({ category }) => !filter.category || isSameCategory(category, filter.category)
  );
  const total = sumMoney(categorySums, ({ amount }) => amount);

  return (
    <>
      <LeadCard
        overline={t('finance.expenses.spent')}
        figure={formatMoney(total)}
        caption={
          allExpenses || status === 'complete'
            ? formatDayRange(filter)
            : t('finance.expenses.partial', { day: formatDay(firstDeviceDay, 'withYear') })
        }
      />
      {categorySums.length > 1 && (
        <>
          <SectionHeading>{t('finance.expenses.byCategory')}</SectionHeading>
          <ListCard aria-label={t('finance.expenses.byCategory')}>
            {categorySums.map(({ category, amount }) => (
              <FigureRow
                key={category}
                label={category}
                isEmphasized
                figure={formatMoney(amount)}
                onPress={() => updateExpenseFilter({ category })}
              >
                <ProgressBar label={t('finance.expenses.share')} fraction={amount / total} />
              </FigureRow>
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
