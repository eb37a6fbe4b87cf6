// Short descriptions of the cart's deposit, discount and customer.
import type { Books } from '@loafbook/core/books/books';
import { useTranslation } from 'react-i18next';

import { getRowName, joinDetails } from '@/features/shared/names';
import { useBooks, useFormatMoney } from '@/state/books';
import { useCart, usePricedCart } from '@/state/cart';

function selectCustomerName(books: Books, customerId: string | null): string | null {
  return customerId && getRowName(books, 'customer', customerId);
}

export function useDeductionsCaption(): string {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { discountAmount, depositUsed } = usePricedCart();
  return joinDetails(
    depositUsed > 0 && t('orders.depositCaption', { amount: formatMoney(depositUsed) }),
    discountAmount > 0 && t('sales.discount.caption', { amount: formatMoney(discountAmount) })
  );
}

export function useCartCaption(): string {
  const customerId = useCart((cart) => cart.customerId);
  return joinDetails(useDeductionsCaption(), useBooks(selectCustomerName, customerId));
}
