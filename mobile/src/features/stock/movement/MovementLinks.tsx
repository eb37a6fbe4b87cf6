// Links from a movement to its run, sale, trip or delivery, and to its reversal or original.
import type { Books } from '@loafbook/core/books/books';
import type { Movement } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canOpenRoute } from '@/features/navigation/modules';
import { useBooks, useMember } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

function isRunMovement({ type, cause }: Movement): boolean {
  return type === 'production_use' || type === 'production_output' || cause === 'cancelled_run';
}

/** A trip has the id of its first load, so it is looked up first. */
function selectDispatchKind(books: Books, refId: string): 'trip' | 'delivery' | null {
  if (books.getRow('trip', refId)) return 'trip';
  return books.getRow('dispatch', refId) ? 'delivery' : null;
}

interface MovementLinksProps {
  movement: Movement;
  reversalId: string | undefined;
}

export function MovementLinks({ movement, reversalId }: MovementLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useMember();
  const { type, refId, reversesId } = movement;
  const hasRun = isRunMovement(movement) && canOpenRoute(role, 'bake');
  const hasSale = (type === 'sale' || type === 'return') && canOpenRoute(role, 'sales');
  const dispatchKind = useBooks(selectDispatchKind, refId);
  const counterpartId = reversesId ?? reversalId;
  if (!hasRun && !hasSale && !dispatchKind && !counterpartId) return null;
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
          onPress={() => router.push(`/sales/${refId}`)}
        />
      )}
      {dispatchKind && (
        <ListRow
          icon="truck"
          title={t(`deliveries.links.${dispatchKind}`)}
          hasChevron
          onPress={() =>
            router.push(dispatchKind === 'trip' ? `/trip/${refId}` : `/deliveries/${refId}`)
          }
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
