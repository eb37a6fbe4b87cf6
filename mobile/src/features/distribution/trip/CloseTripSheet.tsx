// The driver, or a Manager on their behalf, closes a trip and then sees its settlement.
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';

import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { useRecordSubmission } from '../../shared/useRecordSubmission';
import type { TripCount } from './tripCountForm';
import { TripCountSheet } from './TripCountSheet';
import { selectTripDetails } from './tripDetails';

export function CloseTripSheet(): ReactElement {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const details = useBooks(selectTripDetails, tripId);
  const { submitFormRecord, errorMessage } = useRecordSubmission('trip.close');
  if (!details)
    return <UnavailableSheet title={t('trip.close.title')} message={t('cash.notFound')} />;

  async function closeTrip(count: TripCount): Promise<void> {
    const result = await submitFormRecord({ tripId, ...count });
    // Returns to the trip's sheet if it is beneath this one, and otherwise replaces this one.
    if (result.ok) router.dismissTo(`/trip/${tripId}`);
  }

  return (
    <TripCountSheet
      details={details}
      purpose="close"
      cashHint={t('trip.close.cashHint')}
      errorMessage={errorMessage}
      onSubmit={closeTrip}
    />
  );
}
