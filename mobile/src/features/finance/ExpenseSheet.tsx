// Records a new expense, at the route's `outletId` if it has one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordSubmission } from '../shared/useRecordSubmission';
import { ExpenseForm } from './ExpenseForm';
import { useExpenseFilter } from './useExpenseFilter';

export function ExpenseSheet(): ReactElement {
  const { t } = useTranslation();
  const { outletId } = useExpenseFilter();
  const submission = useRecordSubmission('expense.add');
  return (
    <ExpenseForm title={t('finance.addExpense')} initialValues={{ outletId }} {...submission} />
  );
}
