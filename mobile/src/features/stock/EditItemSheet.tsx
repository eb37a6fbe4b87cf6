// The item form for an existing item.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemFormSheet } from './ItemFormSheet';
import { MissingItemSheet } from './MissingItemSheet';
import { useStockSummary } from './useStockSummary';

export function EditItemSheet(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return useStockSummary(itemId) ? <ItemFormSheet itemId={itemId} /> : <MissingItemSheet />;
}
