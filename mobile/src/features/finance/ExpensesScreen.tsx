// The expenses of a range, outlet and category, newest first, under their totals.
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '@/state/history';
import { Chip, EmptyState, Row, Screen, VirtualList } from '@/ui';

import { DayRangeChip } from '../shared/dates/DayRangeChip';
import { ListHeading } from '../shared/export/ListHeading';
import { HistoryFooter } from '../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../shared/history/HistoryOfflineNotice';
import { OutletChip } from '../shared/OutletChip';
import { buildExpensesCsv } from './buildExpensesCsv';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSummary } from './ExpenseSummary';
import { listExpenses } from './listExpenses';
import { updateExpenseFilter, useExpenseFilter } from './useExpenseFilter';

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useExpenseFilter();
  const { from, to, outletId, category } = filter;
  const { entries, ...progress } = useHistory('expense', { from, to, outletId });
  const expenses = useMemo(() => listExpenses(entries, category), [entries, category]);
  const isComplete = progress.status === 'complete';
  const addAction = {
    label: t('finance.addExpense'),
    onPress: () => router.navigate({ pathname: '/expenses/new', params: { outletId } }),
  };

  return (
    <Screen
      title={t('finance.expenses.title')}
      overline={t('finance.expenses.overline')}
      addAction={addAction}
      isScrollable={false}
    >
      <VirtualList
        items={expenses}
        getKey={(expense) => expense.id}
        renderRow={(expense) => <ExpenseRow expense={expense} />}
        header={
          <>
            <Row gap="xs" wrap>
              <DayRangeChip value={{ from, to }} onChange={updateExpenseFilter} />
              <OutletChip
                outletId={outletId}
                onChange={(id) => updateExpenseFilter({ outletId: id })}
              />
              {category ? (
                <Chip
                  role="button"
                  icon="x"
                  label={category}
                  isSelected
                  onPress={() => updateExpenseFilter({ category: undefined })}
                />
              ) : null}
            </Row>
            <ExpenseSummary filter={filter} allExpenses={isComplete ? expenses : undefined} />
            <HistoryOfflineNotice {...progress} />
            {expenses.length > 0 && (
              <ListHeading
                label={t('finance.expenses.entries')}
                buildCsv={() => buildExpensesCsv({ from, to, outletId }, category)}
              />
            )}
          </>
        }
        empty={
          isComplete && (
            <EmptyState
              drawing="bottle"
              title={t('finance.expenses.emptyTitle')}
              message={t('finance.expenses.emptyMessage')}
            />
          )
        }
        footer={<HistoryFooter {...progress} />}
        onEndReached={progress.loadMore}
      />
    </Screen>
  );
}
