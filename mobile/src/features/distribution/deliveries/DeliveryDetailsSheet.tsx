// A delivery's quantities and differences, and the actions that remain for it.
import { hasCountDifference } from '@loafbook/core/distribution/deliveries';
import type { Dispatch } from '@loafbook/core/distribution/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName } from '@/features/shared/names';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { getBooks } from '@/state/books';
import { Button, closeSheet, ListCard, Notice, requestConfirmation, Sheet } from '@/ui';

import { DispatchNoteButton } from '../DispatchNoteButton';
import { DeliveryLeadCard } from './DeliveryLeadCard';
import { DeliveryLineRow } from './DeliveryLineRow';
import { FloatNotice } from './FloatNotice';

interface DeliveryDetailsSheetProps {
  dispatch: Dispatch;
  canCount: boolean;
  canCorrect: boolean;
  canCancel: boolean;
}

export function DeliveryDetailsSheet({
  dispatch,
  canCount,
  canCorrect,
  canCancel,
}: DeliveryDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { submitFormRecord, errorMessage } = useRecordSubmission('dispatch.cancel');

  async function cancelDelivery(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deliveries.cancel.title'),
      message: t('deliveries.cancel.message', {
        outlet: getRowName(getBooks(), 'outlet', dispatch.fromOutletId),
      }),
      confirmLabel: t('deliveries.cancel.confirm'),
      cancelLabel: t('deliveries.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await submitFormRecord({ dispatchId: dispatch.id });
  }

  return (
    <Sheet
      title={t(dispatch.tripId ? 'deliveries.detail.vanTitle' : 'deliveries.detail.title')}
      footer={
        <SubmitFooter
          label={t('deliveries.detail.done')}
          errorMessage={errorMessage}
          onPress={closeSheet}
        />
      }
    >
      <DeliveryLeadCard dispatch={dispatch} />
      <ListCard>
        {dispatch.lines.map((line) => (
          <DeliveryLineRow key={line.itemId} line={line} />
        ))}
      </ListCard>
      <FloatNotice dispatch={dispatch} />
      {hasCountDifference(dispatch) && (
        <Notice status="warning" message={t('deliveries.detail.difference')} />
      )}
      {canCount && (
        <Button
          variant="secondary"
          icon="clipboard"
          label={t('deliveries.count.open')}
          onPress={() => router.setParams({ mode: 'count' })}
        />
      )}
      {canCorrect && (
        <Button
          variant="secondary"
          icon="edit-2"
          label={t('deliveries.correct.title')}
          onPress={() => router.push(`/deliveries/${dispatch.id}?mode=correct`)}
        />
      )}
      <DispatchNoteButton dispatch={dispatch} variant="secondary" />
      {canCancel && (
        <Button
          variant="danger"
          label={t('deliveries.cancel.open')}
          onPress={() => void cancelDelivery()}
        />
      )}
    </Sheet>
  );
}
