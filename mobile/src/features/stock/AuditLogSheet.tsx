// The read-only list of the movements that this device holds.
import { listMovements } from '@loafbook/core/stock/auditLog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { EmptyState, Sheet, Text, VirtualList } from '@/ui';

import { MovementRow } from './MovementRow';

export function AuditLogSheet(): ReactElement {
  const { t } = useTranslation();
  const movements = useBooks(listMovements);
  return (
    <Sheet title={t('stock.log.title')} overline={t('stock.log.overline')} isScrollable={false}>
      <VirtualList
        items={movements}
        getKey={(movement) => movement.id}
        renderRow={(movement) => <MovementRow movement={movement} />}
        empty={
          <EmptyState
            drawing="sack"
            title={t('stock.log.emptyTitle')}
            message={t('stock.log.emptyMessage')}
            action={{
              label: t('stock.receive.title'),
              onPress: () => router.push('/stock/receive'),
            }}
          />
        }
        footer={
          movements.length > 0 && (
            <Text variant="caption" color="secondary" align="center">
              {t('stock.log.recentOnly')}
            </Text>
          )
        }
      />
    </Sheet>
  );
}
