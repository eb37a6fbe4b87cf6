// A run's actions besides its next step.
import { type ProductionRun } from '@loafbook/core/production/tables';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/hooks/useIsWide';
import { usePermission } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { Button, Row } from '@/ui';

export function RunLinks({ run }: { run: ProductionRun }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canSupervise = usePermission('supervise');
  const hasVan = useOutlets().some(({ kind }) => kind === 'van');
  const canLoadVan = canSupervise && hasVan && run.stage === 'ready';
  const canCorrect = canSupervise && run.packedAt !== null;
  return (
    <Row gap="xs" wrap>
      {run.stage === 'mixing' && (
        <Button
          canGrow={!isWide}
          variant="secondary"
          size="small"
          label={t('production.weigh.title')}
          onPress={() => router.navigate(`/bake/${run.id}/weigh`)}
        />
      )}
      {canLoadVan && (
        <Button
          canGrow={!isWide}
          variant="secondary"
          size="small"
          icon="truck"
          label={t('vans.load.title')}
          onPress={() => router.navigate(`/vans/load?runId=${run.id}`)}
        />
      )}
      {canCorrect && (
        <Button
          canGrow={!isWide}
          variant="secondary"
          size="small"
          label={t('production.correct.title')}
          onPress={() => router.navigate(`/bake/${run.id}/correct`)}
        />
      )}
      <Button
        canGrow={!isWide}
        variant="secondary"
        size="small"
        label={t('production.cancel.title')}
        onPress={() => router.navigate(`/bake/${run.id}/cancel`)}
      />
    </Row>
  );
}
