// Takes a further deposit for an open order, or refunds part of the deposit held.
import { zodResolver } from '@hookform/resolvers/zod';
import { calculateAmountDue } from '@loafbook/core/orders/takeDeposit';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import { useCallback, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney } from '@/state/books';
import { closeSheet, Sheet, showToast } from '@/ui';

import { useCounterTill } from '../sales/useTill';
import { createMoneyField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { PaymentMethodField } from '../shared/PaymentMethodField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { WorkingOutletField } from '../shared/WorkingOutletField';
import type { OrderProps } from './createOrderRoute';

const depositFormSchema = z.object({ amount: createMoneyField(), method: z.enum(MONEY_METHODS) });

const TEXT_KEYS = { deposit: 'orders.deposit', refund: 'orders.depositRefund' } as const;

interface DepositSheetProps extends OrderProps {
  direction?: keyof typeof TEXT_KEYS;
}

export function DepositSheet({
  order,
  customerName,
  direction = 'deposit',
}: DepositSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const till = useCounterTill();
  const { submitFormRecord, errorMessage } = useRecordSubmission(`order.${direction}`);
  const form = useForm({
    resolver: zodResolver(depositFormSchema),
    defaultValues: { amount: '', method: 'cash' as const },
  });
  const { field: method } = useController({ control: form.control, name: 'method' });
  const focusAmount = useCallback(() => form.setFocus('amount'), [form]);
  const textKey = TEXT_KEYS[direction];
  const hintAmount = direction === 'refund' ? order.depositHeld : calculateAmountDue(order);
  const title = t(`${textKey}.title`);
  if (!till) return <UnavailableSheet title={title} message={t('orders.noOutlet')} />;

  const saveDeposit = form.handleSubmit(async (deposit) => {
    const result = await submitFormRecord({ ...till, orderId: order.id, deposit });
    if (!result.ok) return;
    showToast(t(`${textKey}.saved`, { amount: formatMoney(deposit.amount) }));
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      overline={customerName}
      isDirty={form.formState.isDirty}
      onShow={focusAmount}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t(`${textKey}.save`)}
          isLoading={form.formState.isSubmitting}
          onPress={saveDeposit}
        />
      }
    >
      <FormMoneyField
        form={form}
        name="amount"
        label={t(`${textKey}.amount`)}
        hint={t(`${textKey}.hint`, { amount: formatMoney(hintAmount) })}
      />
      <PaymentMethodField value={method.value} onChange={method.onChange} />
      <WorkingOutletField scope="counter" />
    </Sheet>
  );
}
