// Changes one payment of a sale to cash, transfer or card.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import { LIMITS } from '@loafbook/core/limits';
import type { ChangeablePayment } from '@loafbook/core/sales/changePaymentMethod';
import { MONEY_METHODS, type MoneyMethod, type Sale } from '@loafbook/core/sales/tables';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import {
  closeSheet,
  Field,
  FormTextField,
  LeadCard,
  Notice,
  Segments,
  Sheet,
  showToast,
} from '@/ui';

import { createTextField } from '../shared/fieldSchemas';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';

const changeFormSchema = z.object({
  method: z.enum(MONEY_METHODS),
  reason: createTextField(LIMITS.noteLength),
});

interface ChangeMethodFormProps {
  sale: Sale;
  initialPayments: [ChangeablePayment, ...ChangeablePayment[]];
  history: ReferencedEntries;
}

function suggestMethod({ method }: ChangeablePayment): MoneyMethod {
  return method === 'cash' ? 'transfer' : 'cash';
}

export function ChangeMethodForm({
  sale,
  initialPayments,
  history,
}: ChangeMethodFormProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  // Saving replaces a payment while the sheet is still closing.
  const [payments] = useState(initialPayments);
  const [paymentIndex, setPaymentIndex] = useState(0);
  const getPayment = (index: number): ChangeablePayment => payments[index] ?? payments[0];
  const payment = getPayment(paymentIndex);
  // The rule updates the sale's shift, which the device may have pruned.
  const { entry: shiftEntry } = useHistoryEntry('shift', sale.shiftId ?? '');
  const { submitFormRecord, errorMessage } = useRecordSubmission('payment.changeMethod');
  const form = useForm({
    resolver: zodResolver(changeFormSchema),
    defaultValues: { method: suggestMethod(payments[0]), reason: '' },
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const { field: method } = useController({ control: form.control, name: 'method' });

  function selectPayment(index: number): void {
    setPaymentIndex(index);
    method.onChange(suggestMethod(getPayment(index)));
  }

  const saveChange = form.handleSubmit(async (change) => {
    const result = await submitFormRecord(
      { saleId: sale.id, paymentId: payment.id, ...change },
      { history: { ...history, shift: shiftEntry ? [shiftEntry] : [] } }
    );
    if (!result.ok) return;
    showToast(t('receipts.changeMethod.saved'));
    closeSheet();
  });

  return (
    <Sheet
      title={t('receipts.changeMethod.title')}
      overline={sale.receiptNumber ?? undefined}
      isDirty={Boolean(dirtyFields.reason)}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('receipts.changeMethod.save')}
          isLoading={isSubmitting}
          onPress={saveChange}
        />
      }
    >
      {payments.length > 1 && (
        <Field label={t('receipts.changeMethod.payment')}>
          <Segments
            label={t('receipts.changeMethod.payment')}
            options={payments.map((part, index) => ({
              value: index,
              label: t(`sales.methods.${part.method}`),
            }))}
            value={paymentIndex}
            onChange={selectPayment}
          />
        </Field>
      )}
      <LeadCard
        color="yellow"
        overline={t('receipts.changeMethod.recordedAs', {
          method: t(`sales.methods.${payment.method}`),
        })}
        figure={formatMoney(payment.amount)}
      />
      <Field label={t('receipts.changeMethod.method')}>
        <Segments
          label={t('receipts.changeMethod.method')}
          options={MONEY_METHODS.filter((value) => value !== payment.method).map((value) => ({
            value,
            label: t(`sales.methods.${value}`),
          }))}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
      <FormTextField form={form} name="reason" label={t('receipts.changeMethod.reason')} />
      <Notice message={t('receipts.changeMethod.effect')} />
    </Sheet>
  );
}
