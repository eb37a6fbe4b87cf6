// One movement, from the device or else from the server.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryNotice } from '@/features/shared/history/MissingEntryNotice';
import { useHistoryEntry } from '@/state/history';
import { Sheet } from '@/ui';

import { useStockSummary } from '../useStockSummary';
import { MovementDetailsSheet } from './MovementDetailsSheet';

export function MovementSheet(): ReactElement {
  const { t } = useTranslation();
  const { movementId } = useLocalSearchParams<'/stock/movement/[movementId]'>();
  const { entry, ...lookup } = useHistoryEntry('movement', movementId);
  const item = useStockSummary(entry?.row.itemId)?.item;
  if (entry && item) return <MovementDetailsSheet key={movementId} entry={entry} item={item} />;

  return (
    <Sheet title={t('movements.detail.title')}>
      <MissingEntryNotice {...lookup} notFoundMessage={t('movements.detail.missing')} />
    </Sheet>
  );
}
