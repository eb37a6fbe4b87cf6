// The cart on phones, for changing quantities, discounting and parking.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePricedCart } from '@/state/cart';
import { Card, Sheet } from '@/ui';

import { AmountRow } from './AmountRow';
import { CartLines } from './CartLines';
import { CheckoutButtons } from './CheckoutButtons';
import { ClearCartButton } from './ClearCartButton';
import { EmptyCartSheet } from './EmptyCartSheet';
import { ParkSaleButton } from './ParkSaleButton';
import { returnToTill } from './returnToTill';
import { SaleFailureNotice } from './SaleFailureNotice';

export function CartSheet(): ReactElement {
  const { t } = useTranslation();
  const { unitCount, depositUsed, amountDue } = usePricedCart();
  const [wasOpenedEmpty] = useState(unitCount === 0);
  if (wasOpenedEmpty) return <EmptyCartSheet title={t('sales.cart.title')} />;
  return (
    <Sheet
      title={t('sales.cart.title')}
      overline={t('sales.cart.itemCount', { count: unitCount })}
      actions={
        <>
          <ParkSaleButton onParked={returnToTill} />
          <ClearCartButton onCleared={returnToTill} />
        </>
      }
      footer={
        <>
          <SaleFailureNotice />
          <AmountRow
            label={t(depositUsed > 0 ? 'orders.amountDue' : 'sales.total')}
            amount={amountDue}
            size="large"
          />
          <CheckoutButtons payVariant="primary" onSold={returnToTill} />
        </>
      }
    >
      <Card>
        <CartLines />
      </Card>
    </Sheet>
  );
}
