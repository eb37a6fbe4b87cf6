// The buttons beneath a closed shift's result.
import type { Shift } from '@loafbook/core/cash/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { Button, closeSheet, Row } from '@/ui';

import { ShareShiftButton } from './ShareShiftButton';

export function ClosedShiftActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  return (
    <Row>
      {canSupervise && (
        <Button
          variant="secondary"
          label={t('cash.correct.title')}
          onPress={() => router.navigate(`/shift/${shift.id}/correct`)}
        />
      )}
      <Button flex={1} label={t('cash.done')} onPress={closeSheet} />
      <ShareShiftButton shift={shift} />
    </Row>
  );
}
