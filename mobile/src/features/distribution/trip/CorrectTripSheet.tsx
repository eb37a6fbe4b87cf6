// A Manager replaces the counts of a closed trip, which also confirms it.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, usePermission } from '@/state/books';
import { closeSheet, showToast } from '@/ui';

import { MissingEntrySheet } from '../../cash/MissingEntrySheet';
import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { useRecordSubmission } from '../../shared/useRecordSubmission';
import type { TripCount } from './tripCountForm';
import { TripCountSheet } from './TripCountSheet';
import { useTripDetails } from './useTripDetails';

export function CorrectTripSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const canSupervise = usePermission('supervise');
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const { details, history, ...lookup } = useTripDetails(tripId);
  const { submitFormRecord, errorMessage } = useRecordSubmission('trip.confirm');
  const title = t('trip.correct.title');
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  if (!details) return <MissingEntrySheet title={title} {...lookup} />;
  if (details.trip.status !== 'closed')
    return <UnavailableSheet title={title} message={t('trip.correct.unavailable')} />;

  const { lines, shift } = details;

  function describeCurrentCounts(itemId: string): string {
    const { broughtBack = 0, damaged = 0 } = lines.find((line) => line.itemId === itemId) ?? {};
    return t('trip.correct.currentCounts', { broughtBack, damaged });
  }

  async function correctTrip(count: TripCount): Promise<void> {
    const result = await submitFormRecord({ tripId, ...count }, { history });
    if (!result.ok) return;
    showToast(t('trip.correct.saved'));
    closeSheet();
  }

  return (
    <TripCountSheet
      details={details}
      purpose="correct"
      cashHint={
        shift.countedCash === null
          ? t('trip.close.cashHint')
          : t('trip.correct.currentCash', { amount: formatMoney(shift.countedCash) })
      }
      getProductHint={describeCurrentCounts}
      errorMessage={errorMessage}
      onSubmit={correctTrip}
    />
  );
}
