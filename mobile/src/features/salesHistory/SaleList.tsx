// Every sale, newest first, searchable by receipt number, customer and date.
import type { DayRange } from '@loafbook/core/calendar';
import { parseReceiptQuery } from '@loafbook/core/sales/receiptNumber';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCustomerOptions } from '@/features/customers/selectCustomerOptions';
import { DayRangeChip } from '@/features/shared/dates/DayRangeChip';
import { FilterChip } from '@/features/shared/FilterChip';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { useBooks } from '@/state/books';
import { useHistory } from '@/state/history';
import { EmptyState, Notice, Row, SearchField, VirtualList } from '@/ui';

import { SaleRow } from './SaleRow';

interface SaleListProps {
  header?: ReactNode;
  includesReturns?: boolean;
  onSelect: (saleId: string) => void;
}

export function SaleList({
  header,
  includesReturns = false,
  onSelect,
}: SaleListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [customerId, setCustomerId] = useState<string>();
  const [range, setRange] = useState<DayRange | null>(null);
  const customerOptions = useBooks(selectCustomerOptions);
  const receiptFilter = parseReceiptQuery(query);
  const { entries, ...progress } = useHistory('sale', { ...range, ...receiptFilter, customerId });
  const matches = receiptFilter
    ? entries.filter(({ row }) => includesReturns || row.mode !== 'return')
    : [];

  function renderEmpty(): ReactNode {
    if (!receiptFilter) return <Notice message={t('salesHistory.incompleteNumber')} />;
    if (progress.status !== 'complete' && progress.status !== 'offline') return null;
    if (query || customerId || range) return <Notice message={t('salesHistory.noMatches')} />;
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
          <Row wrap gap="xs">
            <FilterChip
              icon="user"
              label={t('salesHistory.customer')}
              allLabel={t('salesHistory.allCustomers')}
              options={customerOptions}
              value={customerId}
              onChange={setCustomerId}
            />
            <DayRangeChip value={range} onChange={setRange} onClear={() => setRange(null)} />
          </Row>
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
