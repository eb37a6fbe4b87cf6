// Links from a movement to its run or sale, and between a movement and its reversal.
import type { Movement } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canOpenRoute } from '@/features/navigation/modules';
import { useMember } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

function isRunMovement({ type, cause }: Movement): boolean {
  return type === 'production_use' || type === 'production_output' || cause === 'cancelled_run';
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
          onPress={() => router.push(`/sales/${refId}`)}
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
