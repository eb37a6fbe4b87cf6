// The Sales tab: past sales and returns, each of which opens its receipt.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui';

import { SaleList } from './SaleList';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('navigation.modules.sales')}
      overline={t('salesHistory.overline')}
      isScrollable={false}
    >
      <SaleList
        includesReturns
        isExportable
        onSelect={(saleId) => router.push(`/sales/${saleId}`)}
      />
    </Screen>
  );
}
