// Changes a repayment's amount, method or customer, or removes the repayment.
import { zodResolver } from '@hookform/resolvers/zod';
import type { RepaymentEntry } from '@loafbook/core/customers/voidRepayment';
import { LIMITS } from '@loafbook/core/limits';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18next } from '@/i18n';
import { useBooks, useFormatMoney } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import { closeSheet, FormTextField, Notice, Segments, Sheet, showToast } from '@/ui';

import {
  createMoneyField,
  createTextField,
  formatMoneyField,
  parseDependentField,
} from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { getRowName } from '../shared/names';
import { PaymentMethodField } from '../shared/PaymentMethodField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useDateFormat } from '../shared/useDateFormat';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { CustomerField } from './CustomerField';
import { showFailure } from './showFailure';

const ACTIONS = ['replace', 'remove'] as const;

const customerField = z
  .string()
  .min(1, { error: () => i18next.t('customers.correction.customerMissing') });

const correctionFormSchema = z
  .object({
    action: z.enum(ACTIONS),
    customerId: z.string(),
    amount: z.string(),
    method: z.enum(MONEY_METHODS),
    reason: createTextField(LIMITS.noteLength),
  })
  .transform(({ action, customerId, amount, method, reason }, context) => {
    if (action === 'remove') return { reason };
    const replacement = {
      customerId: parseDependentField(customerField, customerId, context, ['customerId']),
      amount: parseDependentField(createMoneyField(), amount, context, ['amount']),
      method,
    };
    return { reason, replacement };
  });

export function RepaymentCorrectionForm({
  repayment,
}: {
  repayment: RepaymentEntry;
}): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const customerName = useBooks(getRowName, 'customer', repayment.customerId);
  // The rule updates the repayment's shift, which the device may have pruned.
  const { entry: shiftEntry } = useHistoryEntry('shift', repayment.shiftId ?? '');
  const { submitFormRecord } = useRecordSubmission('customer.voidPayment');
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: {
      action: 'replace' as const,
      customerId: repayment.customerId,
      amount: formatMoneyField(repayment.total),
      method: repayment.method,
      reason: '',
    },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { field: action } = useController({ control, name: 'action' });
  const { field: customer } = useController({ control, name: 'customerId' });
  const { field: method } = useController({ control, name: 'method' });

  const saveCorrection = form.handleSubmit(async (correction) => {
    const history = {
      customerEntry: [{ row: repayment, children: {} }],
      shift: shiftEntry ? [shiftEntry] : [],
    };
    const result = await submitFormRecord({ entryId: repayment.id, ...correction }, { history });
    if (!result.ok) return showFailure(form.setError, result);
    showToast(t(`customers.correction.${action.value}.saved`));
    closeSheet();
  });

  return (
    <Sheet
      title={t('customers.correction.title')}
      overline={formatInstant(repayment.createdAt)}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          errorMessage={errors.root?.message ?? null}
          label={t(`customers.correction.${action.value}.save`)}
          isLoading={isSubmitting}
          onPress={saveCorrection}
        />
      }
    >
      <Segments
        label={t('customers.correction.title')}
        options={ACTIONS.map((value) => ({
          value,
          label: t(`customers.correction.${value}.option`),
        }))}
        value={action.value}
        onChange={action.onChange}
      />
      <Notice
        message={t(`customers.correction.${action.value}.effect`, {
          amount: formatMoney(repayment.total),
          name: customerName,
        })}
      />
      {action.value === 'replace' && (
        <>
          <FormMoneyField
            form={form}
            name="amount"
            nextName="reason"
            label={t('customers.payment.amount')}
            selectTextOnFocus
          />
          <CustomerField
            customerId={customer.value || null}
            onChange={(customerId) => customer.onChange(customerId ?? '')}
            error={errors.customerId?.message}
          />
          <PaymentMethodField value={method.value} onChange={method.onChange} />
        </>
      )}
      <FormTextField form={form} name="reason" label={t('customers.correction.reason')} />
    </Sheet>
  );
}
