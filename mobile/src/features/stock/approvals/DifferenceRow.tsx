// One adjustment or counted line: its change in quantity and money.
import { toQuantity } from '@loafbook/core/quantity';
import type { Difference } from '@loafbook/core/stock/differences';
import { formatExactQuantity, formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { ListRow, StatusBadge } from '@/ui';

interface DifferenceRowProps {
  difference: Difference;
  /** A control for a line that changes the stock. */
  action?: ReactNode;
}

export function DifferenceRow({ difference, action }: DifferenceRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { item, qty, countedQty, value, reason } = difference;

  function describeLine(): string | undefined {
    if (countedQty === null) return reason ?? undefined;
    const counted = t('movements.differences.counted', {
      quantity: formatExactQuantity(countedQty, item),
    });
    const expected = t('movements.differences.expected', {
      quantity: formatExactQuantity(toQuantity(countedQty - qty), item),
    });
    return qty === 0 ? counted : `${counted}\n${expected}`;
  }

  if (qty === 0) {
    return (
      <ListRow
        title={item.name}
        subtitle={describeLine()}
        trailing={<StatusBadge status="success" label={t('movements.differences.matches')} />}
      />
    );
  }
  return (
    <ListRow
      title={item.name}
      subtitle={describeLine()}
      value={formatQuantityChange(qty, item)}
      valueColor={qty < 0 ? 'red' : 'teal'}
      valueCaption={value === null ? undefined : formatMoney(value)}
      trailing={action}
    />
  );
}
