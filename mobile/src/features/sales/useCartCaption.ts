// Short descriptions of the cart's discount and customer.
import type { Books } from '@loafbook/core/books/books';
import { useTranslation } from 'react-i18next';

import { getRowName, joinDetails } from '@/features/shared/names';
import { useBooks, useFormatMoney } from '@/state/books';
import { useCart, usePricedCart } from '@/state/cart';

function selectCustomerName(books: Books, customerId: string | null): string | null {
  return customerId && getRowName(books, 'customer', customerId);
}

export function useDiscountCaption(): string | undefined {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { discountAmount } = usePricedCart();
  return discountAmount > 0
    ? t('sales.discount.caption', { amount: formatMoney(discountAmount) })
    : undefined;
}

export function useCartCaption(): string {
  const customerId = useCart((cart) => cart.customerId);
  return joinDetails(useDiscountCaption(), useBooks(selectCustomerName, customerId));
}
