// A run in the history. It opens unless it was cancelled.
import { type HistoryEntry } from '@loafbook/core/history/entries';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { ListRow } from '@/ui';

import { selectRunView } from '../runView';
import { RunYield } from '../board/RunYield';

export function RunHistoryRow({ entry }: { entry: HistoryEntry<'productionRun'> }): ReactElement {
  const { t } = useTranslation();
  const { row: run, children } = entry;
  const { formatInstant } = useDateFormat();
  const { recipeName, batchesLabel, starterName, outletName, outputs } = useBooks(
    selectRunView,
    run,
    children.runOutput
  );
  const canOpen = run.stage !== 'cancelled';
  return (
    <ListRow
      title={recipeName}
      subtitle={joinDetails(
        t(`production.stages.${run.stage}.name`),
        formatInstant(run.startedAt),
        batchesLabel,
        starterName,
        outletName
      )}
      hasChevron={canOpen}
      onPress={canOpen ? () => router.push(`/bake/${run.id}`) : undefined}
    >
      {run.packedAt !== null && run.stage !== 'cancelled' && <RunYield outputs={outputs} />}
    </ListRow>
  );
}
