// Chooses the customer of the sale in progress. An order's customer is fixed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '@/features/customers/CustomerField';
import { useCustomer } from '@/features/customers/useCustomer';
import { updateCart, useCart } from '@/state/cart';
import { Notice } from '@/ui';

export function CartCustomerField(): ReactElement {
  const { t } = useTranslation();
  const customerId = useCart((cart) => cart.customerId);
  const isCollection = useCart((cart) => cart.collection !== null);
  const name = useCustomer(customerId)?.name ?? '';
  if (isCollection) return <Notice message={t('orders.cartTitle', { name })} />;
  return (
    <CustomerField
      isLabelHidden
      customerId={customerId}
      onChange={(id) => updateCart({ customerId: id })}
    />
  );
}
