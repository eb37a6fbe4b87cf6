// The till's body in Return mode. It scrolls itself, so its Screen needs `isScrollable={false}`.
import { router, useSegments } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleList } from '@/features/salesHistory/SaleList';
import { Button, LeadCard } from '@/ui';

/** Calls `onLeave` when another tab is shown, so that the till is ready to sell on its next visit. */
export function ReturnMode({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const segments: string[] = useSegments();
  const isOnOtherTab = segments[0] === '(tabs)' && segments[1] !== 'till';
  useEffect(() => {
    if (isOnOtherTab) onLeave();
  }, [isOnOtherTab, onLeave]);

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
