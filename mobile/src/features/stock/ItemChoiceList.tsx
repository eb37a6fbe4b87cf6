// A searchable list that fills a sheet until its first item is chosen.
import type { StockSummary } from '@loafbook/core/stock/summaries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SearchField, VirtualList } from '@/ui';

import { EmptyCategory } from './EmptyCategory';
import { StockRow } from './StockRow';
import { useStockSearch } from './useStockSearch';

interface ItemChoiceListProps {
  summaries: StockSummary[];
  onChoose: (itemId: string) => void;
}

export function ItemChoiceList({ summaries, onChoose }: ItemChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useStockSearch(summaries, query);
  const hasItems = summaries.length > 0;
  return (
    <VirtualList
      items={matches}
      getKey={(summary) => summary.itemId}
      renderRow={(summary) => <StockRow summary={summary} onPress={onChoose} />}
      header={
        hasItems && (
          <SearchField label={t('stock.list.search')} value={query} onChangeText={setQuery} />
        )
      }
      empty={
        hasItems ? (
          <Notice message={t('common.picker.noMatches', { query })} />
        ) : (
          <EmptyCategory category="raw" />
        )
      }
    />
  );
}
