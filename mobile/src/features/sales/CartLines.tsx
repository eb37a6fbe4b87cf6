// The cart's lines, ruled. A cart holds at most LIMITS.linesPerRecord of them.
import { Fragment, type ReactElement } from 'react';

import { usePricedCart } from '@/state/cart';
import { useWorkingOutlet } from '@/state/outlets';
import { Column, Divider } from '@/ui';

import { CartLineRow } from './CartLineRow';

export function CartLines(): ReactElement | null {
  const { lines } = usePricedCart();
  const outlet = useWorkingOutlet();
  if (!outlet) return null;
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <Fragment key={line.itemId}>
          {index > 0 && <Divider />}
          <CartLineRow {...line} outletId={outlet.id} />
        </Fragment>
      ))}
    </Column>
  );
}
