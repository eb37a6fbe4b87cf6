// Pays out the refund that is due to a customer.
import type { ReactElement } from 'react';

import type { CustomerProps } from './createCustomerRoute';
import { PaymentSheet } from './PaymentSheet';

export function RefundSheet({ customer }: CustomerProps): ReactElement {
  return <PaymentSheet customer={customer} direction="refund" />;
}
