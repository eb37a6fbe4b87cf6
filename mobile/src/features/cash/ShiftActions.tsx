// The buttons of an open shift.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row } from '@/ui';

export function ShiftActions({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Button
          variant="secondary"
          size="small"
          flex={1}
          label={t('cash.payOut.title')}
          onPress={() => router.navigate(`/shift/${shiftId}/pay-out`)}
        />
        <Button
          variant="secondary"
          size="small"
          flex={1}
          label={t('cash.handOver.title')}
          onPress={() => router.navigate(`/shift/${shiftId}/hand-over`)}
        />
      </Row>
      <Button
        variant="dark"
        label={t('cash.close.title')}
        onPress={() => router.navigate(`/shift/${shiftId}/close`)}
      />
    </Column>
  );
}
