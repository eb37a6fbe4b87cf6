// The buttons beneath a settlement. A Manager confirms or corrects the counts.
import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { Button, closeSheet, Notice, Row, showToast } from '@/ui';

import { useRecordSubmission } from '../../shared/useRecordSubmission';
import { ShareSettlementButton } from './ShareSettlementButton';
import type { TripDetails } from './tripDetails';

interface SettlementActionsProps {
  details: TripDetails;
  history: ReferencedEntries;
}

export function SettlementActions({ details, history }: SettlementActionsProps): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const { submitFormRecord, errorMessage } = useRecordSubmission('trip.confirm');
  const { trip, shift } = details;
  const canConfirm = canSupervise && !trip.confirmedAt && shift.countedCash !== null;

  async function confirmTrip(): Promise<void> {
    const result = await submitFormRecord({ tripId: trip.id }, { history });
    if (result.ok) showToast(t('trip.confirm.saved'));
  }

  return (
    <>
      {errorMessage ? <Notice status="error" message={errorMessage} /> : null}
      <Row>
        {canSupervise && (
          <Button
            variant="secondary"
            label={t('trip.correct.open')}
            onPress={() => router.navigate(`/trip/${trip.id}/correct`)}
          />
        )}
        <Button
          flex={1}
          label={t(canConfirm ? 'trip.confirm.save' : 'cash.done')}
          onPress={canConfirm ? confirmTrip : closeSheet}
        />
        <ShareSettlementButton details={details} />
      </Row>
    </>
  );
}
