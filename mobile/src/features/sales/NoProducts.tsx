// What the till shows until the bakery has a product.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { EmptyState } from '@/ui';

export function NoProducts(): ReactElement {
  const { t } = useTranslation();
  const canSetPrices = usePermission('setPrices');
  const addAction = {
    label: t('sales.noProducts.add'),
    onPress: () => router.navigate('/stock/ready'),
  };
  return (
    <EmptyState
      title={t('sales.noProducts.title')}
      message={t(canSetPrices ? 'sales.noProducts.forOwner' : 'sales.noProducts.forStaff')}
      action={canSetPrices ? addAction : undefined}
    />
  );
}
