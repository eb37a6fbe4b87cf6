// One run, also after it has left the board.
import type { Books } from '@loafbook/core/books/books';
import type { ProductionRun } from '@loafbook/core/production/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { useNow } from '@/state/clock';
import { Sheet } from '@/ui';

import { RunCard } from './board/RunCard';

function selectRun(books: Books, runId: string): ProductionRun | undefined {
  return books.getRow('productionRun', runId);
}

export function RunSheet(): ReactElement {
  const { t } = useTranslation();
  const { runId } = useLocalSearchParams<'/bake/[runId]'>();
  const { formatInstant } = useDateFormat();
  const now = useNow();
  const run = useBooks(selectRun, runId);
  if (!run || run.stage === 'cancelled') {
    const message = t(run ? 'refusals.wrong_stage.cancelled' : 'refusals.not_found.productionRun');
    return <UnavailableSheet title={t('production.runTitle')} message={message} />;
  }
  return (
    <Sheet title={t('production.runTitle')} overline={formatInstant(run.startedAt)}>
      <RunCard run={run} stage={run.stage} now={now} isLead />
    </Sheet>
  );
}
