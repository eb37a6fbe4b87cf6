// One run, also after it has left the board.
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useCurrentTime } from '@/state/clock';
import { Sheet } from '@/ui';

import { RunCard } from './board/RunCard';
import type { RunSheetProps } from './RunRoute';

export function RunSheet({ run, entry }: RunSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const now = useCurrentTime();
  const title = t('production.runTitle');
  if (run.stage === 'cancelled') {
    return <UnavailableSheet title={title} message={t('refusals.wrong_stage.cancelled')} />;
  }
  return (
    <Sheet title={title} overline={formatInstant(run.startedAt)}>
      <RunCard
        key={run.stage}
        run={run}
        runOutputs={entry.children.runOutput}
        stage={run.stage}
        now={now}
        isLead
      />
    </Sheet>
  );
}
