// The blind count of the working outlet, whole or by category.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { normalizeName } from '@loafbook/core/search';
import { getOutletStock } from '@loafbook/core/stock/levels';
import {
  ITEM_CATEGORIES,
  type AdjustmentRequest,
  type Item,
  type ItemCategory,
} from '@loafbook/core/stock/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { useSearch } from '@/hooks/useSearch';
import { useBooks } from '@/state/books';
import { Button, EmptyState, Notice, SearchField, Segments, Sheet, Text } from '@/ui';

import { ApprovalsLink } from '../approvals/ApprovalsLink';
import { useStockOutlet } from '../useStockOutlet';
import { ClearCountButton } from './ClearCountButton';
import { useCountDraft } from './countDraft';
import { CountList } from './CountList';
import { useFinishCount } from './useFinishCount';

/** Sorts by category and name only, since any order by stock would hint at the expected figure. */
function selectCountableItems(books: Books, outletId: string): Item[] {
  const entries = books
    .listRows('item')
    .filter((item) => !item.archived || getOutletStock(books, item.id, outletId) !== 0)
    .map((item) => ({ item, sortName: normalizeName(item.name) }));
  return sortBy(
    entries,
    ({ item }) => ITEM_CATEGORIES.indexOf(item.category),
    ({ sortName }) => sortName
  ).map(({ item }) => item);
}

function getItemName(item: Item): string {
  return item.name;
}

interface CountFormSheetProps {
  onSaved: (requests: AdjustmentRequest[]) => void;
}

export function CountFormSheet({ onSaved }: CountFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const outlet = useStockOutlet();
  const [category, setCategory] = useState<ItemCategory | 'all'>('all');
  const [query, setQuery] = useState('');
  const items = useBooks(selectCountableItems, outlet.id);
  const matches = useSearch(items, getItemName, query);
  const { entries, expiredCount } = useCountDraft(outlet.id);
  const { finishCount, isSaving } = useFinishCount(outlet, {
    onSaved,
    onInvalid(item) {
      setCategory('all');
      setQuery(item.name);
    },
  });

  const isInCategory = (item: Item): boolean => category === 'all' || item.category === category;
  const categoryItems = items.filter(isInCategory);
  return (
    <Sheet
      title={t('movements.count.title')}
      overline={t('movements.count.progress', {
        countedCount: categoryItems.filter((item) => item.id in entries).length,
        itemCount: categoryItems.length,
      })}
      actions={Object.keys(entries).length > 0 && <ClearCountButton outlet={outlet} />}
      isScrollable={false}
      footer={
        items.length > 0 && (
          <Button
            label={t('movements.count.finish')}
            isLoading={isSaving}
            onPress={() => finishCount(items, entries)}
          />
        )
      }
    >
      <CountList
        outletId={outlet.id}
        items={matches.filter(isInCategory)}
        entries={entries}
        header={
          items.length > 0 && (
            <>
              <ApprovalsLink />
              <Text variant="caption" color="secondary">
                {t('movements.count.instructions')}
              </Text>
              {expiredCount > 0 && (
                <Notice
                  status="warning"
                  message={t('movements.count.expired', { count: expiredCount })}
                />
              )}
              <WorkingOutletField />
              <Segments
                label={t('stock.fields.category')}
                color="orange"
                options={[
                  { value: 'all', label: t('movements.count.all') },
                  ...ITEM_CATEGORIES.map((value) => ({
                    value,
                    label: t(`stock.categories.${value}`),
                  })),
                ]}
                value={category}
                onChange={setCategory}
              />
              <SearchField label={t('stock.list.search')} value={query} onChangeText={setQuery} />
            </>
          )
        }
        empty={
          query.trim() ? (
            <Notice message={t('common.picker.noMatches', { query })} />
          ) : (
            <EmptyState
              drawing="sack"
              title={t('movements.count.emptyTitle')}
              message={t('movements.count.emptyMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}
