// One expense in the list. It opens the expense's details.
import type { Expense } from '@loafbook/core/finance/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';

export function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const formatMoney = useFormatMoney();
  const { formatRelativeDay } = useDateFormat();
  const userName = useBooks(getUserName, expense.userId);
  return (
    <ListRow
      title={expense.category}
      subtitle={joinDetails(expense.note, userName)}
      value={formatMoney(expense.amount)}
      valueCaption={formatRelativeDay(expense.date)}
      onPress={() => router.navigate(`/expenses/${expense.id}`)}
    />
  );
}
