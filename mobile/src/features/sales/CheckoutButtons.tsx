// "Exact cash", which finishes the sale at once, and "Pay", which opens the pay sheet.
import { isCustomerMissing } from '@loafbook/core/sales/postSale';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCart, usePricedCart } from '@/state/cart';
import { Button, Row } from '@/ui';

import { useFinishSale } from './useFinishSale';

interface CheckoutButtonsProps {
  /** Dark on a lead card, and primary elsewhere. */
  payVariant?: 'dark' | 'primary';
  onSold?: () => void;
}

export function CheckoutButtons({
  payVariant = 'dark',
  onSold,
}: CheckoutButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { unitCount, amountDue } = usePricedCart();
  const finishSale = useFinishSale(onSold);

  function takeExactCash(): void {
    const payments = [{ method: 'cash' as const, amount: amountDue }];
    if (isCustomerMissing(getCart(), payments)) router.navigate('/till/pay');
    else void finishSale({ payments });
  }

  return (
    <Row>
      <Button
        label={t('sales.cart.exactCash')}
        variant="secondary"
        flex={1}
        isDisabled={unitCount === 0}
        onPress={takeExactCash}
      />
      <Button
        label={t('sales.pay.title')}
        variant={payVariant}
        flex={1}
        isDisabled={unitCount === 0}
        onPress={() => router.navigate('/till/pay')}
      />
    </Row>
  );
}
