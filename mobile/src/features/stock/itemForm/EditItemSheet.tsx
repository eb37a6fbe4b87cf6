// The item form for an existing item.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';

import { ItemFormSheet } from './ItemFormSheet';
import { useStockSummary } from '../useStockSummary';

export function EditItemSheet(): ReactElement {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const summary = useStockSummary(itemId);
  if (summary) return <ItemFormSheet itemId={itemId} />;
  return <UnavailableSheet title={t('stock.item.title')} message={t('stock.item.missing')} />;
}
