// The Owner's shortcut past the setup steps, for goods that are already baked.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function ReadyProductLink(): ReactElement | null {
  const { t } = useTranslation();
  const canSetPrices = usePermission('setPrices');
  if (!canSetPrices) return null;
  return (
    <ListCard>
      <ListRow
        icon="shopping-bag"
        title={t('dashboard.readyProduct.title')}
        subtitle={t('dashboard.readyProduct.summary')}
        hasChevron
        onPress={() => router.navigate('/stock/ready')}
      />
    </ListCard>
  );
}
