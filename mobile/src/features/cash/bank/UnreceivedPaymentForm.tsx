// Moves a payment that never arrived to a customer's debt, or to cash short against its taker.
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { closeSheet, Field, LeadCard, Notice, Segments, Sheet, showToast } from '@/ui';

import { CustomerField } from '../../customers/CustomerField';
import { getUserName, joinDetails } from '../../shared/names';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { useDateFormat } from '../../shared/useDateFormat';
import { useRecordSubmission } from '../../shared/useRecordSubmission';
import { describePayment } from './describePayment';

export function UnreceivedPaymentForm({ entry }: { entry: HistoryEntry<'payment'> }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const payment = entry.row;
  const name = useBooks(getUserName, payment.userId);
  const description = useBooks(describePayment, payment);
  const [isCustomerDebt, setIsCustomerDebt] = useState(payment.customerId !== null);
  const [customerId, setCustomerId] = useState(payment.customerId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { submitFormRecord, errorMessage } = useRecordSubmission('payment.reverse');
  const amount = formatMoney(payment.amount);
  const isCustomerMissing = isCustomerDebt && customerId === null;

  async function reversePayment(): Promise<void> {
    setIsSubmitted(true);
    if (isCustomerMissing) return;
    const result = await submitFormRecord(
      { paymentId: payment.id, customerId: isCustomerDebt ? customerId : null },
      { history: { payment: [entry] } }
    );
    if (!result.ok) return;
    showToast(t('cash.unreceived.saved', { amount }));
    closeSheet();
  }

  return (
    <Sheet
      title={t('cash.bank.unreceived')}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('cash.unreceived.save')}
          onPress={reversePayment}
        />
      }
    >
      <LeadCard
        color="yellow"
        overline={joinDetails(
          t(`sales.methods.${payment.method}`),
          formatInstant(payment.createdAt)
        )}
        figure={amount}
        caption={description}
      />
      <Field label={t('cash.unreceived.debtor')}>
        <Segments
          label={t('cash.unreceived.debtor')}
          options={[
            { value: 'customer', label: t('cash.unreceived.customerDebt') },
            { value: 'staff', label: t('cash.unreceived.cashShort') },
          ]}
          value={isCustomerDebt ? 'customer' : 'staff'}
          onChange={(debtor) => setIsCustomerDebt(debtor === 'customer')}
        />
      </Field>
      {isCustomerDebt && (
        <CustomerField
          customerId={customerId}
          onChange={setCustomerId}
          error={
            isSubmitted && isCustomerMissing ? t('cash.unreceived.customerRequired') : undefined
          }
        />
      )}
      <Notice
        status="warning"
        message={
          isCustomerDebt
            ? t('cash.unreceived.customerEffect', { amount })
            : t('cash.unreceived.cashShortEffect', { amount, name })
        }
      />
    </Sheet>
  );
}
