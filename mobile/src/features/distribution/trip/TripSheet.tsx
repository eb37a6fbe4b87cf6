// One trip: its progress while open, and its settlement once closed.
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/ui';

import { CashSummary } from '../../cash/CashSummary';
import { MissingEntrySheet } from '../../cash/MissingEntrySheet';
import { PayOutList } from '../../cash/PayOutList';
import { ShiftTimes } from '../../cash/ShiftTimes';
import { joinDetails } from '../../shared/names';
import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { AcceptedLoads } from './AcceptedLoads';
import { AccountLink } from './AccountLink';
import { ConfirmationNotice } from './ConfirmationNotice';
import { SettlementActions } from './SettlementActions';
import { TripCountsTable } from './TripCountsTable';
import { TripResultCard } from './TripResultCard';
import { useTripDetails } from './useTripDetails';

export function TripSheet(): ReactElement {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const { details, history, ...lookup } = useTripDetails(tripId);
  if (!details) return <MissingEntrySheet title={t('trip.title')} {...lookup} />;

  const { trip, shift, lines, unacceptedLoads } = details;
  const title = t(`trip.status.${trip.status}`);
  if (trip.status === 'cancelled')
    return <UnavailableSheet title={title} message={t('trip.cancelled')} />;

  const isClosed = trip.status === 'closed';
  return (
    <Sheet
      title={title}
      overline={joinDetails(details.vanName, details.driverName)}
      overlineColor="teal"
      footer={
        isClosed ? (
          <SettlementActions details={details} history={history} />
        ) : (
          <Button
            label={t('trip.close.title')}
            onPress={() => router.navigate(`/trip/${tripId}/close`)}
          />
        )
      }
    >
      {isClosed && <TripResultCard details={details} />}
      {unacceptedLoads.map((load) => (
        <Notice
          key={load.id}
          status="warning"
          message={t('trip.unacceptedLoad', { name: details.driverName })}
          action={{
            label: t('trip.next.checkLoad'),
            onPress: () => router.navigate(`/deliveries/${load.id}`),
          }}
        />
      ))}
      {lines.length > 0 && <TripCountsTable lines={lines} isClosed={isClosed} />}
      <CashSummary shift={shift} isTrip />
      {isClosed && <ConfirmationNotice details={details} />}
      <ShiftTimes shift={shift} />
      <AcceptedLoads tripId={tripId} />
      <PayOutList shiftId={tripId} />
      <AccountLink userId={shift.userId} />
    </Sheet>
  );
}
