// The recent changes to an item's cost, prices and factor, with who made each and when.
import type { Books } from '@loafbook/core/books/books';
import {
  listItemChanges,
  type AppliedCost,
  type ItemChange,
} from '@loafbook/core/stock/itemHistory';
import type { Item } from '@loafbook/core/stock/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, useFormatMoney } from '@/state/books';
import { Button, ListCard, ListRow, SectionHeading } from '@/ui';

import { describeItemChange } from './describeItemChange';

const PAGE_SIZE = 5;

function selectChanges(
  books: Books,
  itemId: string,
  costs: AppliedCost[]
): (ItemChange & { userName: string })[] {
  return listItemChanges(books, itemId, costs).map((change) => ({
    ...change,
    userName: getUserName(books, change.userId),
  }));
}

interface ItemChangesProps {
  item: Item;
  costs: AppliedCost[];
  /** Set while the server may hold older costs. */
  onLoadMore?: () => void;
}

export function ItemChanges({ item, costs, onLoadMore }: ItemChangesProps): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const changes = useBooks(selectChanges, item.id, costs);
  if (changes.length === 0) return null;

  function showEarlierChanges(): void {
    const nextCount = visibleCount + PAGE_SIZE;
    setVisibleCount(nextCount);
    if (nextCount > changes.length) onLoadMore?.();
  }

  return (
    <>
      <SectionHeading>{t('stock.changes.title')}</SectionHeading>
      <ListCard aria-label={t('stock.changes.title')}>
        {changes.slice(0, visibleCount).map((change) => (
          <ListRow
            key={change.id}
            title={describeItemChange(change, item, formatMoney)}
            titleVariant="body"
            subtitle={joinDetails(formatInstant(change.effectiveAt), change.userName)}
          />
        ))}
      </ListCard>
      {(changes.length > visibleCount || onLoadMore) && (
        <Button
          variant="dashed"
          size="small"
          label={t('stock.changes.showEarlier')}
          onPress={showEarlierChanges}
        />
      )}
    </>
  );
}
