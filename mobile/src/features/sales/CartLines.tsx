// The cart's lines, ruled. A cart holds at most LIMITS.linesPerRecord of them.
import { Fragment, type ReactElement } from 'react';

import { usePricedCart } from '@/state/cart';
import { Column, Divider } from '@/ui';

import { CartLineRow } from './CartLineRow';
import { CartTermsRows } from './CartTermsRows';
import { useTill } from './useTill';

export function CartLines(): ReactElement | null {
  const { lines } = usePricedCart();
  const till = useTill();
  if (!till) return null;
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <Fragment key={line.itemId}>
          {index > 0 && <Divider />}
          <CartLineRow {...line} outletId={till.outletId} />
        </Fragment>
      ))}
      <Divider />
      <CartTermsRows />
    </Column>
  );
}
