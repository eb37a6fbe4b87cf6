// One item of the valuation: its cost, its quantity and their product.
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { ValuedItem } from '@loafbook/core/stock/valuationLines';
import type { ReactElement } from 'react';

import { useFormatMoney } from '@/state/books';
import { ListRow } from '@/ui';

import { formatItemCost, formatItemName, formatItemValue } from './valuationLabels';

export function ValuedItemRow({ valuedItem }: { valuedItem: ValuedItem }): ReactElement {
  const formatMoney = useFormatMoney();
  const { item, qty } = valuedItem;
  return (
    <ListRow
      title={formatItemName(item)}
      subtitle={formatItemCost(item, formatMoney)}
      value={formatItemValue(valuedItem, formatMoney)}
      valueColor={qty < 0 ? 'red' : 'primary'}
      valueCaption={formatExactQuantity(qty, item)}
    />
  );
}
