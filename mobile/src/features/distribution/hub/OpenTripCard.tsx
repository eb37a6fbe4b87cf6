// A van on a trip: its figures, its unaccepted loads and when its driver last synced.
import { getTripFigures } from '@loafbook/core/distribution/overview';
import type { Trip } from '@loafbook/core/distribution/tables';
import type { Outlet } from '@loafbook/core/team/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, joinDetails } from '@/features/shared/names';
import { SyncTimeBadge } from '@/features/team/SyncTimeBadge';
import { useSyncTimes } from '@/features/team/useSyncTimes';
import { useBooks } from '@/state/books';
import { Button, ProgressBar, Row } from '@/ui';

import { DispatchesInTransit } from './DispatchesInTransit';
import { FigureGrid } from './FigureGrid';
import { OutletCard } from './OutletCard';

interface OpenTripCardProps {
  van: Outlet;
  trip: Trip;
  isLead: boolean;
}

export function OpenTripCard({ van, trip, isLead }: OpenTripCardProps): ReactElement {
  const { t } = useTranslation();
  const syncTimes = useSyncTimes();
  const driverName = useBooks(getRowName, 'member', trip.driverMemberId);
  const figures = useBooks(getTripFigures, trip.id);
  const isAccepted = trip.status === 'accepted';
  const state = t(isAccepted ? 'vans.van.states.accepted' : 'vans.van.states.dispatched');
  const soldFraction = figures.unitsSold / Math.max(figures.unitsSold + figures.unitsInStock, 1);

  return (
    <OutletCard name={van.name} state={joinDetails(state, driverName)} isLead={isLead}>
      {isAccepted && (
        <>
          <ProgressBar label={t('vans.van.progress')} fraction={soldFraction} color="teal" />
          <FigureGrid kind="van" figures={figures} />
        </>
      )}
      <DispatchesInTransit toOutletId={van.id} />
      {syncTimes && (
        <Row>
          <SyncTimeBadge memberId={trip.driverMemberId} {...syncTimes} />
        </Row>
      )}
      <Row>
        <Button
          label={t('vans.van.openTrip')}
          variant={isLead ? 'dark' : 'secondary'}
          size="small"
          flex={1}
          onPress={() => router.navigate(`/trip/${trip.id}`)}
        />
        <Button
          label={t('vans.van.reload')}
          variant="secondary"
          size="small"
          flex={1}
          onPress={() => router.navigate(`/vans/load?vanId=${van.id}`)}
        />
      </Row>
    </OutletCard>
  );
}
