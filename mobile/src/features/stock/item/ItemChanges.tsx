// The recent changes to an item's cost, prices and factor, with who made each and when.
import type { Books } from '@loafbook/core/books/books';
import { listItemChanges, type ItemChange } from '@loafbook/core/stock/itemHistory';
import type { Item } from '@loafbook/core/stock/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, useFormatMoney } from '@/state/books';
import { Button, ListCard, ListRow, SectionLabel } from '@/ui';

import { describeItemChange } from './describeItemChange';

const PAGE_SIZE = 5;

function selectChanges(books: Books, itemId: string): (ItemChange & { userName: string })[] {
  return listItemChanges(books, itemId).map((change) => ({
    ...change,
    userName: getUserName(books, change.userId),
  }));
}

export function ItemChanges({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const changes = useBooks(selectChanges, item.id);
  if (changes.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('stock.changes.title')}</SectionLabel>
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
      {changes.length > visibleCount && (
        <Button
          variant="dashed"
          size="small"
          label={t('stock.changes.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
