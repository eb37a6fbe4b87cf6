// Records cash that someone took from a shift for the safe or the bank.
import { zodResolver } from '@hookform/resolvers/zod';
import type { Books } from '@loafbook/core/books/books';
import { hasPermission } from '@loafbook/core/permissions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBooks, useFormatMoney } from '@/state/books';
import { closeSheet, Sheet, showToast } from '@/ui';

import { createMoneyField, createTextField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { FormSuggestionField } from '../shared/FormSuggestionField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';

const handOverFormSchema = z.object({ amount: createMoneyField(), takenBy: createTextField() });

function selectSupervisorNames(books: Books): string[] {
  const supervisors = books
    .listRows('member')
    .filter((member) => member.active && hasPermission(member, 'supervise'));
  return [...new Set(supervisors.map(({ name }) => name))].sort();
}

export function HandOverSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const supervisorNames = useBooks(selectSupervisorNames);
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const { submitFormRecord, errorMessage } = useRecordSubmission('shift.handOver');
  const form = useForm({
    resolver: zodResolver(handOverFormSchema),
    defaultValues: { amount: '', takenBy: '' },
  });

  const saveHandOver = form.handleSubmit(async ({ amount, takenBy }) => {
    const result = await submitFormRecord({ shiftId, amount, takenBy });
    if (!result.ok) return;
    showToast(t('cash.handOver.saved', { amount: formatMoney(amount), takenBy }));
    closeSheet();
  });

  return (
    <Sheet
      title={t('cash.handOver.title')}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('cash.handOver.save')}
          isLoading={form.formState.isSubmitting}
          onPress={saveHandOver}
        />
      }
    >
      <FormMoneyField
        form={form}
        name="amount"
        nextName="takenBy"
        label={t('cash.amount')}
        hint={t('cash.handOver.hint')}
      />
      <FormSuggestionField
        form={form}
        name="takenBy"
        label={t('cash.handOver.takenBy')}
        suggestions={supervisorNames}
      />
    </Sheet>
  );
}
