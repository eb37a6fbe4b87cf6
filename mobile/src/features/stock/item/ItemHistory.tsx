// An item's cost chart and change log. Costs older than the device holds come from the server.
import { listAppliedCosts } from '@loafbook/core/stock/itemHistory';
import type { Item } from '@loafbook/core/stock/tables';
import { useMemo, type ReactElement } from 'react';

import { useHistory } from '@/state/history';

import { ItemChanges } from './ItemChanges';
import { ItemCostChart } from './ItemCostChart';

export function ItemHistory({ item }: { item: Item }): ReactElement {
  const { entries, status, loadMore } = useHistory('costVersion', { itemId: item.id });
  const costs = useMemo(() => listAppliedCosts(entries.map(({ row }) => row)), [entries]);
  const canLoadMore = status === 'partial' || status === 'failed';
  return (
    <>
      <ItemCostChart
        item={item}
        costs={costs}
        isServerUnreachable={status === 'offline' || status === 'failed'}
      />
      <ItemChanges item={item} costs={costs} onLoadMore={canLoadMore ? loadMore : undefined} />
    </>
  );
}
