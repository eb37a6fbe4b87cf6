// Issues, wastes or adjusts an item. It starts on the choice of item unless `itemId` names one.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { listStockSummaries, type StockSummary } from '@loafbook/core/stock/summaries';
import { isProduct } from '@loafbook/core/stock/tables';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Sheet } from '@/ui';

import { ItemChoiceList } from '../ItemChoiceList';
import { useStockSummary } from '../useStockSummary';
import { MOVE_TYPES } from './moveForm';
import { MoveFormSheet } from './MoveFormSheet';

/** Materials come first, because the store moves them most. */
function selectMovableStock(books: Books): StockSummary[] {
  return sortBy(listStockSummaries(books), ({ item }) => Number(isProduct(item)));
}

export function MoveSheet(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ itemId?: string; type?: string }>();
  const summaries = useBooks(selectMovableStock);
  const summary = useStockSummary(params.itemId);
  const initialType = MOVE_TYPES.find((type) => type === params.type) ?? 'issue';

  if (summary) {
    return (
      <MoveFormSheet key={summary.itemId} initialItem={summary.item} initialType={initialType} />
    );
  }
  return (
    <Sheet
      title={t(`movements.move.save.${initialType}`)}
      overline={t('movements.move.chooseItem')}
      isScrollable={false}
    >
      <ItemChoiceList summaries={summaries} onChoose={(itemId) => router.setParams({ itemId })} />
    </Sheet>
  );
}
