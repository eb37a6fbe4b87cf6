// The Stock tab: items by category, or those running low, with a search across all of them.
import type { Books } from '@loafbook/core/books/books';
import {
  listStockSummaries,
  restrictToOutlet,
  type StockSummary,
} from '@loafbook/core/stock/summaries';
import { ITEM_CATEGORIES, type ItemCategory } from '@loafbook/core/stock/tables';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomingDeliveryNotice } from '@/features/distribution/deliveries/IncomingDeliveryNotice';
import { ExportButton } from '@/features/shared/export/ExportButton';
import { useBooks } from '@/state/books';
import {
  Column,
  IconButton,
  Notice,
  Row,
  Screen,
  SearchField,
  Segments,
  VirtualList,
  type SegmentChoice,
} from '@/ui';

import { ApprovalsLink } from './approvals/ApprovalsLink';
import { ArchivedItemsButton } from './ArchivedItemsButton';
import { buildItemsCsv } from './buildItemsCsv';
import { EmptyCategory } from './EmptyCategory';
import { OutletFilter } from './OutletFilter';
import { StockLeadCard, type StockView } from './StockLeadCard';
import { StockRow } from './StockRow';
import { useStockSearch } from './useStockSearch';

function selectSummaries(books: Books, outletId: string | undefined): StockSummary[] {
  const summaries = listStockSummaries(books);
  return outletId ? summaries.map((summary) => restrictToOutlet(summary, outletId)) : summaries;
}

function openItem(itemId: string): void {
  router.push(`/stock/item/${itemId}`);
}

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const [category, setCategory] = useState<ItemCategory>('raw');
  const [query, setQuery] = useState('');
  const [outletId, setOutletId] = useState<string>();
  const summaries = useBooks(selectSummaries, outletId);
  const matches = useStockSearch(summaries, query);

  const view: StockView = filter === 'low' ? 'low' : category;
  const isSearching = query.trim() !== '';
  const lowSummaries = summaries.filter(({ isLow }) => isLow);
  const hasLowStock = lowSummaries.length > 0;
  const viewSummaries =
    view === 'low' ? lowSummaries : summaries.filter(({ item }) => item.category === view);
  const viewOptions: SegmentChoice<StockView>[] = ITEM_CATEGORIES.map((value) => ({
    value,
    label: t(`stock.categories.${value}`),
  }));
  if (hasLowStock || view === 'low') {
    viewOptions.push({ value: 'low', label: t('stock.list.runningLow') });
  }

  function selectView(selectedView: StockView): void {
    setQuery('');
    if (selectedView !== 'low') setCategory(selectedView);
    router.setParams({ filter: selectedView === 'low' ? 'low' : undefined });
  }

  const addAction = {
    label: t('stock.list.add'),
    onPress: () =>
      router.push({ pathname: '/stock/item/new', params: { category, name: query.trim() } }),
  };

  const renderRow = useCallback(
    (summary: StockSummary) => (
      <StockRow summary={summary} outletId={outletId} onPress={openItem} />
    ),
    [outletId]
  );

  function renderEmptyList(): ReactElement {
    if (isSearching) {
      return <Notice message={t('stock.list.noMatches', { query })} action={addAction} />;
    }
    if (view === 'low') return <Notice status="success" message={t('stock.list.nothingLow')} />;
    return <EmptyCategory category={view} />;
  }

  return (
    <Screen
      title={t('stock.title')}
      overline={
        hasLowStock
          ? t('stock.lowCount', { count: lowSummaries.length })
          : t('stock.itemCount', { count: summaries.length })
      }
      overlineColor={hasLowStock ? 'red' : 'tertiary'}
      actions={
        <IconButton
          icon="list"
          label={t('stock.log.title')}
          onPress={() => router.push('/stock/log')}
        />
      }
      addAction={addAction}
      isScrollable={false}
    >
      <VirtualList
        items={isSearching ? matches : viewSummaries}
        getKey={(summary) => summary.itemId}
        renderRow={renderRow}
        empty={renderEmptyList()}
        footer={
          <>
            <ArchivedItemsButton />
            {summaries.length > 0 && (
              <ExportButton
                variant="secondary"
                size="small"
                label={t('exports.allItems')}
                buildCsv={buildItemsCsv}
              />
            )}
          </>
        }
        header={
          <>
            <IncomingDeliveryNotice />
            <Segments
              label={t('stock.fields.category')}
              color="orange"
              options={viewOptions}
              value={isSearching ? null : view}
              onChange={selectView}
            />
            {!isSearching && viewSummaries.length > 0 && (
              <StockLeadCard view={view} summaries={viewSummaries} />
            )}
            {!isSearching && <ApprovalsLink />}
            {summaries.length > 0 && (
              <Row gap="xs">
                <Column flex={1}>
                  <SearchField
                    label={t('stock.list.search')}
                    value={query}
                    onChangeText={setQuery}
                  />
                </Column>
                <OutletFilter outletId={outletId} onChange={setOutletId} />
              </Row>
            )}
          </>
        }
      />
    </Screen>
  );
}
