// Links from a movement to its run or sale, and between a movement and its reversal.
import type { Books } from '@loafbook/core/books/books';
import type { Movement } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

/** A device holds only the runs and sales that its member may open. */
function hasRow(books: Books, kind: 'productionRun' | 'sale', id: string): boolean {
  return books.getRow(kind, id) !== undefined;
}

interface MovementLinksProps {
  movement: Movement;
  reversalId: string | undefined;
}

export function MovementLinks({ movement, reversalId }: MovementLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const { refId, reversesId } = movement;
  const hasRun = useBooks(hasRow, 'productionRun', refId);
  const hasSale = useBooks(hasRow, 'sale', refId);
  const counterpartId = reversesId ?? reversalId;
  if (!hasRun && !hasSale && !counterpartId) return null;
  return (
    <ListCard>
      {hasRun && (
        <ListRow
          icon="layers"
          title={t('movements.detail.run')}
          hasChevron
          onPress={() => router.push(`/bake/${refId}`)}
        />
      )}
      {hasSale && (
        <ListRow
          icon="shopping-bag"
          title={t('movements.detail.sale')}
          hasChevron
          onPress={() => router.push(`/till/receipt/${refId}`)}
        />
      )}
      {counterpartId && (
        <ListRow
          icon="corner-up-left"
          title={t(reversesId ? 'movements.detail.original' : 'movements.detail.reversal')}
          hasChevron
          onPress={() => router.setParams({ movementId: counterpartId })}
        />
      )}
    </ListCard>
  );
}
