// A Manager's form that writes off part or all of a bad debt.
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@loafbook/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney, usePermission } from '@/state/books';
import { closeSheet, FormTextField, Notice, Sheet, showToast } from '@/ui';

import { createMoneyField, createTextField, formatMoneyField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import type { CustomerProps } from './createCustomerRoute';
import { showFailure } from './showFailure';
import { useCustomerText } from './useCustomerText';

const writeOffFormSchema = z.object({
  amount: createMoneyField(),
  reason: createTextField(LIMITS.noteLength),
});

export function WriteOffSheet({ customer }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { describeBalance } = useCustomerText();
  const canSupervise = usePermission('supervise');
  const { submitFormRecord } = useRecordSubmission('customer.writeOff');
  const form = useForm({
    resolver: zodResolver(writeOffFormSchema),
    defaultValues: { amount: formatMoneyField(customer.balance), reason: '' },
  });
  const title = t('customers.writeOff.title');
  if (!canSupervise)
    return <UnavailableSheet title={title} message={t('customers.writeOff.forbidden')} />;

  const saveWriteOff = form.handleSubmit(async (writeOff) => {
    const result = await submitFormRecord({ ...writeOff, customerId: customer.id });
    if (!result.ok) return showFailure(form.setError, result);
    showToast(t('customers.writeOff.saved', { amount: formatMoney(writeOff.amount) }));
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      overline={customer.name}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          variant="danger"
          errorMessage={form.formState.errors.root?.message ?? null}
          label={title}
          isLoading={form.formState.isSubmitting}
          onPress={saveWriteOff}
        />
      }
    >
      <Notice status="warning" message={t('customers.writeOff.message')} />
      <FormMoneyField
        form={form}
        name="amount"
        nextName="reason"
        label={t('customers.payment.amount')}
        hint={describeBalance(customer)}
      />
      <FormTextField form={form} name="reason" label={t('customers.writeOff.reason')} />
    </Sheet>
  );
}
