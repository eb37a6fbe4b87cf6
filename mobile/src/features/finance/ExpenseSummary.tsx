// The filtered total, and each category's share of it. A category's row filters the list.
import { isSameCategory, sumByCategory } from '@loafbook/core/finance/expenses';
import { sumMoney } from '@loafbook/core/money';
import { formatDay } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { useTotals } from '@/state/totals';
import { LeadCard, ListCard, ListRow, ProgressBar, SectionLabel, Spinner } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { updateExpenseFilter, type ExpenseFilter } from './useExpenseFilter';

export function ExpenseSummary({ filter }: { filter: ExpenseFilter }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatDayRange } = useDateFormat();
  const { sums, status, firstDeviceDay } = useTotals('expenseTotal', filter, ['category']);
  if (status === 'loading') return <Spinner />;
  const categorySums = sumByCategory(sums).filter(
    ({ category }) => !filter.category || isSameCategory(category, filter.category)
  );
  const total = sumMoney(categorySums, ({ amount }) => amount);

  return (
    <>
      <LeadCard
        overline={t('finance.expenses.spent')}
        figure={formatMoney(total)}
        caption={
          status === 'complete'
            ? formatDayRange(filter)
            : t('finance.expenses.partial', { day: formatDay(firstDeviceDay, 'withYear') })
        }
      />
      {categorySums.length > 1 && (
        <>
          <SectionLabel>{t('finance.expenses.byCategory')}</SectionLabel>
          <ListCard aria-label={t('finance.expenses.byCategory')}>
            {categorySums.map(({ category, amount }) => (
              <ListRow
                key={category}
                title={category}
                value={formatMoney(amount)}
                onPress={() => updateExpenseFilter({ category })}
              >
                <ProgressBar label={t('finance.expenses.share')} fraction={amount / total} />
              </ListRow>
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
