// Chooses the customer of the sale in progress.
import type { ReactElement } from 'react';

import { CustomerField } from '@/features/customers/CustomerField';
import { updateCart, useCart } from '@/state/cart';

export function CartCustomerField(): ReactElement {
  const customerId = useCart((cart) => cart.customerId);
  return (
    <CustomerField
      isLabelHidden
      customerId={customerId}
      onChange={(id) => updateCart({ customerId: id })}
    />
  );
}
