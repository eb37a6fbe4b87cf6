// Finds the run in the URL for a sheet, on the device or else on the server.
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { type ProductionRun } from '@loafbook/core/production/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryNotice } from '@/features/shared/history/MissingEntryNotice';
import { useHistoryEntry } from '@/state/history';
import { Sheet } from '@/ui';

export interface RunSheetProps {
  run: ProductionRun;
  /** Holds the run's outputs, which the device's books lack once the run is pruned. */
  entry: HistoryEntry<'productionRun'>;
}

interface RunRouteProps {
  sheet: ComponentType<RunSheetProps>;
}

export function RunRoute({ sheet: Content }: RunRouteProps): ReactElement {
  const { t } = useTranslation();
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const { entry, ...lookup } = useHistoryEntry('productionRun', runId);
  if (entry) return <Content run={entry.row} entry={entry} />;
  return (
    <Sheet title={t('production.runTitle')}>
      <MissingEntryNotice {...lookup} notFoundMessage={t('refusals.not_found.productionRun')} />
    </Sheet>
  );
}
