// Takes payment for the cart in any split of methods.
import { zodResolver } from '@hookform/resolvers/zod';
import { sumPayments } from '@loafbook/core/sales/amounts';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { useCart, usePricedCart } from '@/state/cart';
import { describeReason } from '@/state/records';
import { Column, LeadCard, ListCard, Sheet, Button, StatusBadge } from '@/ui';

import { CashTenderFields } from './CashTenderFields';
import { EmptyCartSheet } from './EmptyCartSheet';
import { createPayFormValues, payFormSchema, readPayments, TILL_METHODS } from './payForm';
import { PaymentMethodRow } from './PaymentMethodRow';
import { returnToTill } from './returnToTill';
import { SaleFailureNotice } from './SaleFailureNotice';
import { useFinishSale } from './useFinishSale';

export function PaySheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { unitCount, total } = usePricedCart();
  const hasFailed = useCart((cart) => cart.failure !== null);
  const finishSale = useFinishSale(returnToTill);
  const [wasOpenedEmpty] = useState(unitCount === 0);
  const form = useForm({
    resolver: zodResolver(payFormSchema),
    defaultValues: createPayFormValues(total),
    mode: 'onTouched',
  });
  const payments = readPayments(useWatch({ control: form.control, name: 'amounts' }));
  const paid = sumPayments(payments);
  const errorMessage =
    paid === total
      ? form.formState.errors.cashTendered?.message
      : describeReason({ code: 'payments_mismatch', total, paid });

  if (wasOpenedEmpty) return <EmptyCartSheet title={t('sales.pay.title')} />;
  return (
    <Sheet
      title={t('sales.pay.title')}
      isDirty={form.formState.isDirty}
      footer={
        <>
          <SaleFailureNotice />
          <Column role="status" aria-live="polite" align="center">
            {errorMessage && <StatusBadge status="error" label={errorMessage} />}
            {!errorMessage && !hasFailed && (
              <StatusBadge
                status="success"
                label={t('sales.pay.addsUp', { total: formatMoney(total) })}
              />
            )}
          </Column>
          <Button
            label={t('sales.pay.finish')}
            isDisabled={paid !== total}
            onPress={form.handleSubmit(finishSale)}
          />
        </>
      }
    >
      <LeadCard color="yellow" overline={t('sales.pay.toPay')} figure={formatMoney(total)} />
      <ListCard>
        {TILL_METHODS.map((method) => (
          <PaymentMethodRow
            key={method}
            form={form}
            method={method}
            payments={payments}
            total={total}
          />
        ))}
      </ListCard>
      <CashTenderFields form={form} cashDue={sumPayments(payments, 'cash')} />
    </Sheet>
  );
}
