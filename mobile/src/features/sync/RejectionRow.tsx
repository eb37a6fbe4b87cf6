// One of the member's own rejected records. A Manager settles it in Review; anyone else clears it.
import { isHeld } from '@loafbook/core/review/heldRecords';
import type { Rejection } from '@loafbook/core/review/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, usePermission } from '@/state/books';
import { describeReason, submitRecord } from '@/state/records';
import { Button, showToast, StatusBadge, Text } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { describeStoredRecord } from './describeRecord';
import { RecordRow } from './RecordRow';

export function RejectionRow({ rejection }: { rejection: Rejection }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const description = useBooks(describeStoredRecord, rejection);

  async function clearRejection(): Promise<void> {
    const result = await submitRecord('review.dismiss', { rejectionId: rejection.id });
    if (result.ok) showToast(t('sync.queue.cleared'));
    else showToast(result.message, { status: 'error' });
  }

  const action = usePermission('supervise')
    ? {
        label: t('sync.queue.openReview'),
        onPress: () => router.navigate(`/review/${rejection.id}`),
      }
    : { label: t('sync.queue.clear'), onPress: clearRejection };

  return (
    <RecordRow description={description} caption={formatInstant(rejection.createdAt)}>
      <StatusBadge
        status="error"
        label={t(`review.statuses.${isHeld(rejection) ? 'held' : 'refused'}`)}
      />
      <Text variant="caption" color="red">
        {describeReason(rejection.reason)}
      </Text>
      <Button {...action} variant="secondary" size="small" />
    </RecordRow>
  );
}
