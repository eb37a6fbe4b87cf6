// Records an expense paid from the cash of the shift that the route's `shiftId` names.
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { closeSheet, FormSelectField, FormTextField, Sheet, showToast } from '@/ui';

import { expenseFieldsSchema, listCategoryOptions } from '../finance/expenseFields';
import { FormMoneyField } from '../shared/FormMoneyField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';

export function PayOutSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const categoryOptions = useBooks(listCategoryOptions);
  const date = useToday();
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const { submitFormRecord, errorMessage } = useRecordSubmission('expense.add');
  const form = useForm({
    resolver: zodResolver(expenseFieldsSchema),
    defaultValues: { amount: '', category: '', note: '' },
  });

  const savePayOut = form.handleSubmit(async (expense) => {
    const result = await submitFormRecord({ ...expense, date, shiftId });
    if (!result.ok) return;
    showToast(t('cash.payOut.saved', { amount: formatMoney(expense.amount) }));
    closeSheet();
  });

  return (
    <Sheet
      title={t('cash.payOut.title')}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('cash.payOut.save')}
          isLoading={form.formState.isSubmitting}
          onPress={savePayOut}
        />
      }
    >
      <FormMoneyField
        form={form}
        name="amount"
        label={t('cash.amount')}
        hint={t('cash.payOut.hint')}
      />
      <FormSelectField
        form={form}
        name="category"
        label={t('finance.form.category')}
        options={categoryOptions}
      />
      <FormTextField form={form} name="note" label={t('finance.form.note')} />
    </Sheet>
  );
}
