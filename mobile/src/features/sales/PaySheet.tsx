// Takes payment for the cart in any split of methods.
import { zodResolver } from '@hookform/resolvers/zod';
import { parseMoney, ZERO_MONEY } from '@loafbook/core/money';
import { calculateChange, sumPayments } from '@loafbook/core/sales/amounts';
import { isCustomerMissing } from '@loafbook/core/sales/postSale';
import { PAYMENT_METHODS } from '@loafbook/core/sales/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerPicker } from '@/features/customers/CustomerPicker';
import { joinDetails } from '@/features/shared/names';
import { useIsWide } from '@/hooks/useIsWide';
import { useFormatMoney } from '@/state/books';
import { getCart, updateCart, useCart, usePricedCart } from '@/state/cart';
import { describeReason } from '@/state/records';
import { Card, Column, ListCard, Sheet, Button, StatusBadge } from '@/ui';

import { AmountRow } from './AmountRow';
import { CartCustomerField } from './CartCustomerField';
import { CashTenderFields } from './CashTenderFields';
import { EmptyCartSheet } from './EmptyCartSheet';
import { createPayFormValues, payFormSchema, readPayments } from './payForm';
import { PaymentMethodRow } from './PaymentMethodRow';
import { returnToTill } from './returnToTill';
import { SaleFailureNotice } from './SaleFailureNotice';
import { useDeductionsCaption } from './useCartCaption';
import { useFinishSale } from './useFinishSale';

export function PaySheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { unitCount, amountDue: total } = usePricedCart();
  const { mode, customerId, failure } = useCart((cart) => cart);
  const deductionsCaption = useDeductionsCaption();
  const isWide = useIsWide();
  const { focus } = useLocalSearchParams<{ focus?: 'cash' }>();
  const finishSale = useFinishSale(returnToTill);
  const [wasOpenedEmpty] = useState(unitCount === 0);
  const form = useForm({
    resolver: zodResolver(payFormSchema),
    defaultValues: createPayFormValues(total),
    mode: 'onTouched',
  });
  const payments = readPayments(useWatch({ control: form.control, name: 'amounts' }));
  const paid = sumPayments(payments);
  const cashDue = sumPayments(payments, 'cash');
  const tender = parseMoney(useWatch({ control: form.control, name: 'cashTendered' }));
  const change = tender.ok && cashDue > 0 ? calculateChange(tender.value, payments) : ZERO_MONEY;
  const needsCustomer = isCustomerMissing({ mode, customerId }, payments);
  const canFinish = paid === total && !needsCustomer;
  const submitSale = form.handleSubmit(finishSale);
  const focusCashField = useCallback(() => form.setFocus('amounts.cash'), [form]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const promptForMissingCustomer = useCallback(
    () => setIsPickerOpen(isCustomerMissing(getCart(), [])),
    [setIsPickerOpen]
  );
  const tenderError = form.formState.errors.cashTendered?.message;

  function describeError(): string | undefined {
    if (paid !== total) return describeReason({ code: 'payments_mismatch', total, paid });
    return needsCustomer ? t(`sales.pay.needsCustomer.${mode}`) : tenderError;
  }
  const errorMessage = describeError();

  if (wasOpenedEmpty) return <EmptyCartSheet title={t('sales.pay.title')} />;
  return (
    <Sheet
      title={t('sales.pay.title')}
      isDirty={form.formState.isDirty}
      onShow={focus === 'cash' ? focusCashField : promptForMissingCustomer}
      footer={
        <>
          <SaleFailureNotice />
          <Column role="status" aria-live="polite" align="center">
            {errorMessage && <StatusBadge status="error" label={errorMessage} />}
            {!errorMessage && !failure && change <= 0 && (
              <StatusBadge
                status="success"
                label={t('sales.pay.addsUp', { total: formatMoney(total) })}
              />
            )}
          </Column>
          {!errorMessage && change > 0 && (
            <AmountRow label={t('sales.pay.change')} amount={change} size="medium" />
          )}
          <Button label={t('sales.pay.finish')} isDisabled={!canFinish} onPress={submitSale} />
        </>
      }
    >
      <Card surface="yellow" radius="lead" shadow="lead">
        <AmountRow
          label={joinDetails(t('sales.pay.toPay'), deductionsCaption)}
          amount={total}
          size="large"
        />
      </Card>
      <CartCustomerField />
      <ListCard>
        {PAYMENT_METHODS.map((method) => (
          <PaymentMethodRow
            key={method}
            form={form}
            method={method}
            payments={payments}
            total={total}
            // On a phone the same key only closes the keypad.
            onSubmit={isWide && canFinish ? submitSale : undefined}
          />
        ))}
      </ListCard>
      <CashTenderFields form={form} cashDue={cashDue} />
      {isPickerOpen && (
        <CustomerPicker
          onChange={(id) => updateCart({ customerId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
