// The archived items. Each opens its own sheet, where it can be restored.
import { listArchivedSummaries } from '@loafbook/core/stock/summaries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Notice, Sheet, VirtualList } from '@/ui';

import { StockRow } from './StockRow';

export function ArchivedItemsSheet(): ReactElement {
  const { t } = useTranslation();
  const summaries = useBooks(listArchivedSummaries);
  return (
    <Sheet
      title={t('stock.archive.title')}
      overline={t('stock.itemCount', { count: summaries.length })}
      isScrollable={false}
    >
      <VirtualList
        items={summaries}
        getKey={(summary) => summary.itemId}
        renderRow={(summary) => (
          <StockRow
            summary={summary}
            onPress={() => router.push(`/stock/item/${summary.itemId}`)}
          />
        )}
        empty={<Notice message={t('stock.archive.empty')} />}
      />
    </Sheet>
  );
}
