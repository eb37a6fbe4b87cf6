// The cart's discount, deposit and customer, beneath its lines.
import { toMoney } from '@loafbook/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { useCart, usePricedCart } from '@/state/cart';
import { Chip, ListRow } from '@/ui';

import { CartCustomerField } from './CartCustomerField';

function openDiscountSheet(): void {
  router.navigate('/till/discount');
}

export function CartTermsRows(): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const discount = useCart((cart) => cart.discount);
  const { discountAmount, depositUsed, unitCount } = usePricedCart();
  if (unitCount === 0) return null;
  return (
    <>
      {discount ? (
        <ListRow
          title={t('sales.discount.title')}
          subtitle={discount.reason}
          value={formatMoney(toMoney(-discountAmount))}
          hasChevron
          onPress={openDiscountSheet}
        />
      ) : (
        <Chip icon="tag" label={t('sales.discount.add')} onPress={openDiscountSheet} />
      )}
      {depositUsed > 0 && (
        <ListRow title={t('orders.depositPaid')} value={formatMoney(toMoney(-depositUsed))} />
      )}
      <CartCustomerField />
    </>
  );
}
