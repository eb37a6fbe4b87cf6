// The form that adds, repeats or corrects an expense.
import { zodResolver } from '@hookform/resolvers/zod';
import { findMaterialName, isSameCategory } from '@loafbook/core/finance/expenses';
import { daySchema } from '@loafbook/core/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18next } from '@/i18n';
import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import type { SubmitResult } from '@/state/records';
import {
  closeSheet,
  FormSelectField,
  FormTextField,
  Notice,
  requestConfirmation,
  Sheet,
  showToast,
} from '@/ui';

import { allowBlank, formatMoneyField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { ExpenseDateField } from './ExpenseDateField';
import { expenseFieldsSchema, listCategoryOptions } from './expenseFields';

const COMMON_MATERIALS = i18next.t('finance.commonMaterials', { returnObjects: true });

const formSchema = expenseFieldsSchema.extend({
  date: daySchema,
  outletId: allowBlank(z.string()),
});

export type ExpenseValues = z.output<typeof formSchema>;

interface ExpenseFormProps {
  title: string;
  initialValues: Partial<ExpenseValues>;
  /** An expense paid from a shift stays at the shift's outlet. */
  isOutletFixed?: boolean;
  submitFormRecord: (values: ExpenseValues) => Promise<SubmitResult>;
  errorMessage: string | null;
}

export function ExpenseForm({
  title,
  initialValues,
  isOutletFixed,
  submitFormRecord,
  errorMessage,
}: ExpenseFormProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const outletOptions = useOutlets().map(({ id, name }) => ({ value: id, label: name }));
  const categoryOptions = useBooks(listCategoryOptions, initialValues.category);
  const [isCustomCategory, setIsCustomCategory] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amount: formatMoneyField(initialValues.amount),
      category: initialValues.category ?? '',
      date: initialValues.date ?? today,
      outletId: initialValues.outletId ?? '',
      note: initialValues.note ?? '',
    },
  });
  const [category, note, date] = useWatch({
    control: form.control,
    name: ['category', 'note', 'date'],
  });
  const material = useBooks(findMaterialName, `${category} ${note}`, COMMON_MATERIALS);
  const purchaseMessage = material
    ? t('finance.form.materialMessage', { material })
    : t('finance.form.purchaseMessage');

  function startCustomCategory(text: string): void {
    form.setValue('category', text, { shouldDirty: true });
    setIsCustomCategory(true);
  }

  function confirmRunningCost(): Promise<boolean> {
    return requestConfirmation({
      title: t('finance.form.materialTitle'),
      message: purchaseMessage,
      confirmLabel: t('finance.form.materialConfirm'),
    });
  }

  const saveExpense = form.handleSubmit(async (values) => {
    if (material && !(await confirmRunningCost())) return;
    const knownOption = categoryOptions.find(({ value }) => isSameCategory(value, values.category));
    const result = await submitFormRecord({
      ...values,
      category: knownOption?.value ?? values.category,
    });
    if (!result.ok) return;
    showToast(t('finance.form.saved', { amount: formatMoney(values.amount) }));
    closeSheet();
  });

  return (
    <Sheet
      title={title}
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
      {isCustomCategory ? (
        <FormTextField form={form} name="category" label={t('finance.form.category')} />
      ) : (
        <FormSelectField
          form={form}
          name="category"
          label={t('finance.form.category')}
          options={categoryOptions}
          addAction={{ label: t('finance.form.customCategory'), onPress: startCustomCategory }}
        />
      )}
      <ExpenseDateField
        value={date}
        onChange={(day) => form.setValue('date', day, { shouldDirty: true })}
      />
      {outletOptions.length > 1 && (
        <FormSelectField
          form={form}
          name="outletId"
          label={t('finance.form.outlet')}
          options={[{ value: '', label: t('finance.form.wholeBakery') }, ...outletOptions]}
          isDisabled={isOutletFixed}
        />
      )}
      <FormTextField form={form} name="note" label={t('finance.form.note')} />
      <Notice
        status={material ? 'warning' : undefined}
        message={purchaseMessage}
        action={{
          label: t('finance.form.purchaseAction'),
          onPress: () => router.navigate('/stock/receive'),
        }}
      />
    </Sheet>
  );
}
