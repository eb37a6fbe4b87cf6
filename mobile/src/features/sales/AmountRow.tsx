// A label on the left and an amount of money on the right.
import type { Money } from '@loafbook/core/money';
import type { ReactElement } from 'react';

import { useFormatMoney } from '@/state/books';
import { Figure, Row, Text } from '@/ui';

interface AmountRowProps {
  label: string;
  amount: Money;
  size?: 'small' | 'medium' | 'large';
}

export function AmountRow({ label, amount, size = 'small' }: AmountRowProps): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    // A small figure wraps beneath its label, because shrinking it would make it illegible.
    <Row accessible wrap={size === 'small'} justify="flex-end" gap="xxs">
      <Text variant={size === 'small' ? 'body' : 'rowTitle'} style={{ flexGrow: 1 }}>
        {label}
      </Text>
      <Figure size={size}>{formatMoney(amount)}</Figure>
    </Row>
  );
}
