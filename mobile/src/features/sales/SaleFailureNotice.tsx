// Says why the cart was not sold.
import type { ReactElement } from 'react';

import { useCart } from '@/state/cart';
import { describeReason } from '@/state/records';
import { Notice } from '@/ui';

export function SaleFailureNotice(): ReactElement | null {
  const failure = useCart((cart) => cart.failure);
  return failure && <Notice status="error" message={describeReason(failure)} />;
}
