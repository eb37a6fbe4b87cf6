// Every sale, newest first, searchable by receipt number, customer and date.
import { parseReceiptQuery } from '@loafbook/core/sales/receiptNumber';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/features/shared/export/ListHeading';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { useUrlFilter } from '@/features/shared/history/useUrlFilter';
import { useHistory } from '@/state/history';
import { EmptyState, Notice, SearchField, VirtualList } from '@/ui';

import { buildSalesCsv } from './buildSalesCsv';
import { SaleFilters } from './SaleFilters';
import { SaleRow } from './SaleRow';

interface SaleListProps {
  header?: ReactNode;
  includesReturns?: boolean;
  isExportable?: boolean;
  onSelect: (saleId: string) => void;
}

export function SaleList({
  header,
  includesReturns = false,
  isExportable = false,
  onSelect,
}: SaleListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const filter = useUrlFilter('sale');
  const receiptFilter = parseReceiptQuery(query);
  const { entries, ...progress } = useHistory('sale', { ...filter, ...receiptFilter });
  const matches = receiptFilter
    ? entries.filter(({ row }) => includesReturns || row.mode !== 'return')
    : [];

  function renderEmpty(): ReactNode {
    if (!receiptFilter) return <Notice message={t('salesHistory.incompleteNumber')} />;
    if (progress.status !== 'complete' && progress.status !== 'offline') return null;
    if (query || Object.values(filter).some(Boolean))
      return <Notice message={t('salesHistory.noMatches')} />;
    return (
      <EmptyState title={t('salesHistory.empty.title')} message={t('salesHistory.empty.message')} />
    );
  }

  return (
    <VirtualList
      items={matches}
      getKey={({ row }) => row.id}
      renderRow={(entry) => <SaleRow entry={entry} onPress={() => onSelect(entry.row.id)} />}
      header={
        <>
          {header}
          <SearchField label={t('salesHistory.search')} value={query} onChangeText={setQuery} />
          <SaleFilters filter={filter} />
          {isExportable && matches.length > 0 && (
            <ListHeading
              label={t('exports.headings.newestFirst')}
              buildCsv={() => buildSalesCsv({ ...filter, ...receiptFilter })}
            />
          )}
        </>
      }
      empty={renderEmpty()}
      footer={
        receiptFilter && (
          <>
            <HistoryOfflineNotice {...progress} />
            <HistoryFooter {...progress} />
          </>
        )
      }
      onEndReached={receiptFilter && progress.status === 'partial' ? progress.loadMore : undefined}
    />
  );
}
