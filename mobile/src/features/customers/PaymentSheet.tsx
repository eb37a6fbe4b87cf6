// The form for money that a customer pays or is paid back. It starts at the full amount.
import { zodResolver } from '@hookform/resolvers/zod';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import { useCallback, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney } from '@/state/books';
import { closeSheet, FormTextField, Sheet, showToast } from '@/ui';

import { useTill } from '../sales/useTill';
import {
  allowBlank,
  createMoneyField,
  createTextField,
  formatMoneyField,
} from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { PaymentMethodField } from '../shared/PaymentMethodField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { WorkingOutletField } from '../shared/WorkingOutletField';
import type { CustomerProps } from './createCustomerRoute';
import { showFailure } from './showFailure';

const DIRECTIONS = {
  repayment: { recordType: 'customer.pay', dueField: 'balance', dueKey: 'customers.owes' },
  refund: { recordType: 'customer.refund', dueField: 'refundDue', dueKey: 'customers.refundDue' },
} as const;

const paymentFormSchema = z.object({
  amount: createMoneyField(),
  method: z.enum(MONEY_METHODS),
  reference: allowBlank(createTextField()),
});

interface PaymentSheetProps extends CustomerProps {
  direction: keyof typeof DIRECTIONS;
}

export function PaymentSheet({ customer, direction }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const till = useTill();
  const { recordType, dueField, dueKey } = DIRECTIONS[direction];
  const { submitFormRecord } = useRecordSubmission(recordType);
  const form = useForm({
    resolver: zodResolver(paymentFormSchema),
    defaultValues: {
      amount: formatMoneyField(customer[dueField]),
      method: 'cash' as const,
      reference: '',
    },
  });
  const { field: methodField } = useController({ control: form.control, name: 'method' });
  const focusAmount = useCallback(() => form.setFocus('amount'), [form]);
  const hasReference = methodField.value !== 'cash';
  const title = t(`customers.payment.${direction}.title`);
  if (!till) return <UnavailableSheet title={title} message={t('customers.payment.noTrip')} />;

  const savePayment = form.handleSubmit(async ({ amount, method, reference }) => {
    const result = await submitFormRecord({
      ...till,
      customerId: customer.id,
      amount,
      method,
      reference: hasReference ? reference : null,
    });
    if (!result.ok) return showFailure(form.setError, result);
    showToast(
      t(`customers.payment.${direction}.saved`, {
        amount: formatMoney(amount),
        name: customer.name,
      })
    );
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      overline={customer.name}
      isDirty={form.formState.isDirty}
      onShow={focusAmount}
      footer={
        <SubmitFooter
          errorMessage={form.formState.errors.root?.message ?? null}
          label={t(`customers.payment.${direction}.save`)}
          isLoading={form.formState.isSubmitting}
          onPress={savePayment}
        />
      }
    >
      <FormMoneyField
        form={form}
        name="amount"
        label={t('customers.payment.amount')}
        hint={t(dueKey, { amount: formatMoney(customer[dueField]) })}
        selectTextOnFocus
      />
      <PaymentMethodField value={methodField.value} onChange={methodField.onChange} />
      {hasReference && (
        <FormTextField form={form} name="reference" label={t('customers.payment.reference')} />
      )}
      {!till.tripId && <WorkingOutletField scope="counter" />}
    </Sheet>
  );
}
