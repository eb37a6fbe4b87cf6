// Today's expense total and the recent expenses, newest first.
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import type { Expense } from '@loafbook/core/finance/tables';
import type { Money } from '@loafbook/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { EmptyState, LeadCard, ListRow, Screen, SectionLabel, VirtualList } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';

function selectExpenses(books: Books): (Expense & { userName: string })[] {
  return sortBy(
    books.listRows('expense'),
    (expense) => expense.date,
    (expense) => expense.createdAt
  )
    .reverse()
    .map((expense) => ({ ...expense, userName: getUserName(books, expense.userId) }));
}

function selectExpenseTotal(books: Books, day: Day): Money {
  return buildProfitReport(books.findRows('dailyTotal', 'day', day)).expenses;
}

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatRelativeDay } = useDateFormat();
  const expenses = useBooks(selectExpenses);
  const todayTotal = useBooks(selectExpenseTotal, useToday());
  const hasExpenses = expenses.length > 0;
  const addAction = {
    label: t('finance.addExpense'),
    onPress: () => router.navigate('/expenses/new'),
  };

  return (
    <Screen
      title={t('finance.expenses.title')}
      overline={t('finance.expenses.overline')}
      addAction={hasExpenses ? addAction : undefined}
      isScrollable={false}
    >
      <VirtualList
        items={expenses}
        getKey={(expense) => expense.id}
        renderRow={(expense) => (
          <ListRow
            title={expense.category}
            subtitle={joinDetails(expense.note, expense.userName)}
            value={formatMoney(expense.amount)}
            valueCaption={formatRelativeDay(expense.date)}
          />
        )}
        header={
          hasExpenses && (
            <>
              <LeadCard overline={t('finance.expenses.today')} figure={formatMoney(todayTotal)} />
              <SectionLabel>{t('finance.expenses.recent')}</SectionLabel>
            </>
          )
        }
        empty={
          <EmptyState
            drawing="bottle"
            title={t('finance.expenses.emptyTitle')}
            message={t('finance.expenses.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
