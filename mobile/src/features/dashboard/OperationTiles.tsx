// The counts of low-stock items and of runs in progress. Low stock is always bakery-wide.
import type { Books } from '@loafbook/core/books/books';
import { listRunsInProgress } from '@loafbook/core/production/stages';
import { isLowStock } from '@loafbook/core/stock/levels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { FactTile, Row, StatusBadge } from '@/ui';

function countLowStockItems(books: Books): number {
  return books.listRows('item').filter((item) => isLowStock(books, item)).length;
}

export function OperationTiles({ outletId }: { outletId?: string }): ReactElement {
  const { t } = useTranslation();
  const lowStockCount = useBooks(countLowStockItems);
  const runCount = useBooks(listRunsInProgress).filter(
    (run) => !outletId || run.outletId === outletId
  ).length;
  return (
    <Row gap="md">
      <FactTile
        label={t('dashboard.lowStock')}
        value={lowStockCount}
        badge={lowStockCount > 0 && <StatusBadge status="error" label={t('dashboard.reorder')} />}
        onPress={() => router.navigate('/stock?filter=low')}
      />
      <FactTile
        label={t('dashboard.runs')}
        value={runCount}
        badge={
          runCount > 0 && <StatusBadge status="info" icon="clock" label={t('dashboard.active')} />
        }
        onPress={() => router.navigate('/bake')}
      />
    </Row>
  );
}
