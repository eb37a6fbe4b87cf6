// The expense that the route's `expenseId` names, with ways to repeat, correct or remove it.
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useFormatMoney, useToday } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import type { SubmitResult } from '@/state/records';
import {
  Button,
  closeSheet,
  LeadCard,
  ListCard,
  ListRow,
  Notice,
  requestConfirmation,
  Row,
  Sheet,
  showToast,
} from '@/ui';

import { MissingEntryNotice } from '../shared/history/MissingEntryNotice';
import { getRowName, getUserName, joinDetails } from '../shared/names';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useDateFormat } from '../shared/useDateFormat';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { ExpenseForm, type ExpenseValues } from './ExpenseForm';

export function ExpenseDetailsSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const { formatRelativeDay, formatInstant } = useDateFormat();
  const { expenseId, mode } = useLocalSearchParams<{ expenseId: string; mode?: string }>();
  const { entry, ...lookup } = useHistoryEntry('expense', expenseId);
  const addition = useRecordSubmission('expense.add');
  const { submitFormRecord, errorMessage } = useRecordSubmission('expense.void');
  if (!entry) {
    return (
      <Sheet title={t('finance.details.title')}>
        <MissingEntryNotice {...lookup} notFoundMessage={t('finance.details.notFound')} />
      </Sheet>
    );
  }
  const expense = entry.row;
  const history = { expense: [entry] };
  const amount = formatMoney(expense.amount);

  function voidExpense(replacement?: ExpenseValues): Promise<SubmitResult> {
    return submitFormRecord({ expenseId, replacement }, { history });
  }

  async function removeExpense(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('finance.details.removeTitle'),
      message: t('finance.details.removeMessage', { amount }),
      confirmLabel: t('finance.details.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await voidExpense()).ok) return;
    showToast(t('finance.details.removed', { amount }));
    closeSheet();
  }

  if (mode === 'repeat') {
    return (
      <ExpenseForm
        title={t('finance.details.repeat')}
        initialValues={{ ...expense, date: today }}
        {...addition}
      />
    );
  }
  if (mode === 'correct') {
    return (
      <ExpenseForm
        title={t('finance.details.correctTitle')}
        initialValues={expense}
        isOutletFixed={expense.shiftId !== null}
        submitFormRecord={voidExpense}
        errorMessage={errorMessage}
      />
    );
  }
  const outletName = expense.outletId && getRowName(getBooks(), 'outlet', expense.outletId);
  return (
    <Sheet
      title={t('finance.details.title')}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          icon="repeat"
          label={t('finance.details.repeat')}
          onPress={() => router.setParams({ mode: 'repeat' })}
        />
      }
    >
      <LeadCard
        color="yellow"
        overline={expense.category}
        figure={amount}
        caption={joinDetails(formatRelativeDay(expense.date), outletName)}
      />
      <ListCard>
        {expense.note ? <ListRow title={expense.note} titleVariant="body" /> : null}
        <ListRow
          title={t(expense.shiftId ? 'finance.details.paidBy' : 'finance.details.enteredBy', {
            name: getUserName(getBooks(), expense.userId),
          })}
          subtitle={formatInstant(expense.createdAt)}
        />
      </ListCard>
      {expense.shiftId ? <Notice message={t('finance.details.fromShift')} /> : null}
      <Row gap="md">
        <Button
          flex={1}
          variant="secondary"
          label={t('finance.details.correct')}
          onPress={() => router.setParams({ mode: 'correct' })}
        />
        <Button
          flex={1}
          variant="secondary"
          label={t('finance.details.remove')}
          onPress={removeExpense}
        />
      </Row>
    </Sheet>
  );
}
