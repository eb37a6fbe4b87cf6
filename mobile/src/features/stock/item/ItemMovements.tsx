// An item's latest movements, and the link to the rest in the audit log.
import { listMovements } from '@loafbook/core/stock/auditLog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button, ListCard, SectionHeading, Text } from '@/ui';

import { MovementRow } from '../MovementRow';

const RECENT_MOVEMENT_COUNT = 5;

export function ItemMovements({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const movements = useBooks(listMovements, itemId).slice(0, RECENT_MOVEMENT_COUNT);
  return (
    <>
      <SectionHeading>{t('stock.item.movements')}</SectionHeading>
      {movements.length === 0 ? (
        <Text color="secondary">{t('stock.item.noMovements')}</Text>
      ) : (
        <ListCard aria-label={t('stock.item.movements')}>
          {movements.map((movement) => (
            <MovementRow key={movement.id} movement={movement} isItemNameHidden />
          ))}
        </ListCard>
      )}
      <Button
        variant="dashed"
        size="small"
        label={t('stock.item.allMovements')}
        onPress={() => router.push({ pathname: '/stock/log', params: { itemId } })}
      />
    </>
  );
}
