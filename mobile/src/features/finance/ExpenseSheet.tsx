// The form that records an expense.
import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@loafbook/core/calendar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney, useToday } from '@/state/books';
import {
  closeSheet,
  Field,
  FormPickerField,
  FormTextField,
  Notice,
  Segments,
  Sheet,
  showToast,
} from '@/ui';

import { FormMoneyField } from '../shared/FormMoneyField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { expenseFieldsSchema, listCategoryOptions } from './expenseFields';

const expenseFormSchema = expenseFieldsSchema.extend({ dayOffset: z.number() });

export function ExpenseSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const { submit, errorMessage } = useRecordSubmission('expense.add');
  const form = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: { amount: '', category: '', dayOffset: 0, note: '' },
  });

  const saveExpense = form.handleSubmit(async ({ dayOffset, ...expense }) => {
    const result = await submit({ ...expense, date: addDays(today, dayOffset) });
    if (!result.ok) return;
    showToast(t('finance.form.saved', { amount: formatMoney(expense.amount) }));
    closeSheet();
  });

  return (
    <Sheet
      title={t('finance.addExpense')}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('finance.form.save')}
          isLoading={form.formState.isSubmitting}
          onPress={saveExpense}
        />
      }
    >
      <FormMoneyField form={form} name="amount" label={t('finance.form.amount')} />
      <FormPickerField
        form={form}
        name="category"
        label={t('finance.form.category')}
        options={listCategoryOptions()}
      />
      <Field label={t('finance.form.day')}>
        <Controller
          control={form.control}
          name="dayOffset"
          render={({ field }) => (
            <Segments
              label={t('finance.form.day')}
              options={[
                { value: 0, label: t('dates.today') },
                { value: -1, label: t('dates.yesterday') },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField form={form} name="note" label={t('finance.form.note')} />
      <Notice
        message={t('finance.form.purchaseMessage')}
        action={{
          label: t('finance.form.purchaseAction'),
          onPress: () => router.navigate('/stock/receive'),
        }}
      />
    </Sheet>
  );
}
