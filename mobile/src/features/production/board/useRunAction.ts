import { getNextStage } from '@loafbook/core/production/stages';
import type { BoardStage, ProductionRun } from '@loafbook/core/production/tables';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Action, showToast } from '@/ui';

import { useRecordSubmission } from '@/features/shared/useRecordSubmission';

export interface RunAction extends Action {
  swipeLabel: string;
}

/**
 * Returns the run's next step, or null once it is finished. The caller must remount for each stage,
 * because one mount submits one record.
 */
export function useRunAction(
  run: ProductionRun,
  onAdvanced?: (stage: BoardStage) => void
): RunAction | null {
  const { t } = useTranslation();
  const { submitFormRecord } = useRecordSubmission('run.advance');
  const nextStage = getNextStage(run.stage);
  if (!nextStage) return null;

  if (run.stage === 'packaging' && run.packedAt === null) {
    return {
      ...t('production.actions.pack', { returnObjects: true }),
      onPress: () => router.navigate(`/bake/${run.id}/pack`),
    };
  }
  return {
    ...t(`production.actions.${nextStage}`, { returnObjects: true }),
    async onPress() {
      const result = await submitFormRecord({ runId: run.id, to: nextStage });
      if (result.ok) onAdvanced?.(nextStage);
      else showToast(result.message, { status: 'error' });
    },
  };
}
