// The till's body in Return mode. It scrolls itself, so its Screen needs `isScrollable={false}`.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleList } from '@/features/salesHistory/SaleList';
import { Button, LeadCard } from '@/ui';

export function ReturnMode(): ReactElement {
  const { t } = useTranslation();
  return (
    <SaleList
      header={
        <LeadCard color="plum" title={t('returns.findSale')}>
          <Button
            variant="secondary"
            size="small"
            label={t('returns.unlinked.title')}
            onPress={() => router.push('/sales/return')}
          />
        </LeadCard>
      }
      onSelect={(saleId) => router.push(`/sales/${saleId}/return`)}
    />
  );
}
