// Cancels an order, or settles what a closed one still holds. What is not refunded is kept.
import { zodResolver } from '@hookform/resolvers/zod';
import { formatAmount, parseMoney, toMoney, ZERO_MONEY } from '@loafbook/core/money';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney } from '@/state/books';
import { closeSheet, Notice, Segments, Sheet, showToast } from '@/ui';

import { useCounterTill } from '../sales/useTill';
import { createMoneyField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { PaymentMethodField } from '../shared/PaymentMethodField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { WorkingOutletField } from '../shared/WorkingOutletField';
import type { OrderProps } from './createOrderRoute';

export function CancelOrderSheet({ order, customerName }: OrderProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const till = useCounterTill();
  const { submitFormRecord, errorMessage } = useRecordSubmission('order.cancel');
  // Read once, so that a deposit which syncs in meanwhile is never kept unseen.
  const [{ depositHeld, status }] = useState(order);
  const deposit = formatMoney(depositHeld);
  const refundField = createMoneyField({ allowZero: true }).refine(
    (amount) => amount <= depositHeld,
    t('orders.refund.tooLarge', { deposit })
  );
  const form = useForm({
    resolver: zodResolver(z.object({ amount: refundField, method: z.enum(MONEY_METHODS) })),
    defaultValues: { amount: formatAmount(depositHeld), method: 'cash' as const },
  });
  const { field: method } = useController({ control: form.control, name: 'method' });
  const typedAmount = parseMoney(useWatch({ control: form.control, name: 'amount' }));
  const refundAmount = typedAmount.ok ? typedAmount.value : null;
  const action = status === 'open' ? 'cancel' : 'settle';
  const title = t(`orders.${action}.title`);
  if (!till) return <UnavailableSheet title={title} message={t('orders.noOutlet')} />;

  const saveCancellation = form.handleSubmit(async (refund) => {
    const result = await submitFormRecord({
      ...till,
      orderId: order.id,
      refund: refund.amount > 0 ? refund : null,
      keptAmount: depositHeld - refund.amount,
    });
    if (!result.ok) return;
    showToast(t(`orders.${action}.saved`));
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      overline={customerName}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t(`orders.${action}.save`)}
          isLoading={form.formState.isSubmitting}
          onPress={saveCancellation}
        />
      }
    >
      <Notice
        message={
          depositHeld > 0 ? t('orders.refund.question', { deposit }) : t('orders.cancel.noDeposit')
        }
      />
      {depositHeld > 0 && (
        <>
          <Segments
            label={t('orders.deposit.amount')}
            options={[
              { value: depositHeld, label: t('orders.refund.all') },
              { value: ZERO_MONEY, label: t('orders.refund.none') },
            ]}
            value={refundAmount}
            onChange={(amount) =>
              form.setValue('amount', formatAmount(amount), { shouldValidate: true })
            }
          />
          <FormMoneyField
            form={form}
            name="amount"
            label={t('orders.refund.amount')}
            hint={
              refundAmount !== null && refundAmount < depositHeld
                ? t('orders.refund.kept', {
                    amount: formatMoney(toMoney(depositHeld - refundAmount)),
                  })
                : undefined
            }
            selectTextOnFocus
          />
          {refundAmount !== 0 && (
            <PaymentMethodField value={method.value} onChange={method.onChange} />
          )}
          <WorkingOutletField scope="counter" />
        </>
      )}
    </Sheet>
  );
}
