// Records a part or full payment of a customer's debt.
import type { ReactElement } from 'react';

import type { CustomerProps } from './createCustomerRoute';
import { PaymentSheet } from './PaymentSheet';

export function RepaymentSheet({ customer }: CustomerProps): ReactElement {
  return <PaymentSheet customer={customer} direction="repayment" />;
}
