// Builds the route of a sheet about the URL's movement, from the device or else from the server.
import type { HistoryEntry } from '@loafbook/core/history/entries';
import type { Item } from '@loafbook/core/stock/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryNotice } from '@/features/shared/history/MissingEntryNotice';
import { useHistoryEntry } from '@/state/history';
import { Sheet } from '@/ui';

import { useStockSummary } from '../useStockSummary';

export interface MovementProps {
  entry: HistoryEntry<'movement'>;
  item: Item;
}

export function createMovementRoute(MovementSheet: ComponentType<MovementProps>): ComponentType {
  return function MovementRoute(): ReactElement {
    const { t } = useTranslation();
    const { movementId } = useLocalSearchParams<{ movementId: string }>();
    const { entry, ...lookup } = useHistoryEntry('movement', movementId);
    const item = useStockSummary(entry?.row.itemId)?.item;
    if (entry && item) return <MovementSheet key={movementId} entry={entry} item={item} />;

    return (
      <Sheet title={t('movements.detail.title')}>
        <MissingEntryNotice {...lookup} notFoundMessage={t('movements.detail.missing')} />
      </Sheet>
    );
  };
}
