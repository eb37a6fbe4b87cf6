// The driver's home: the next thing to do, their account and their past trips.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useMember } from '@/state/books';
import { useOwnTrip } from '@/state/ownTrip';
import { Screen } from '@/ui';

import { joinDetails } from '../../shared/names';
import { AccountLink } from './AccountLink';
import { DriverTripList } from './DriverTripList';
import { NextStepCard } from './NextStepCard';
import { RoadActions } from './RoadActions';
import { selectTripDetails } from './tripDetails';

export function TripScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: memberId, userId, name } = useMember();
  const details = useBooks(selectTripDetails, useOwnTrip()?.id);
  return (
    <Screen
      title={t('trip.title')}
      overline={joinDetails(details?.vanName, name)}
      isScrollable={false}
    >
      <DriverTripList
        driverMemberId={memberId}
        header={
          <>
            <NextStepCard details={details} />
            {details?.trip.status === 'accepted' && <RoadActions shift={details.shift} />}
            <AccountLink userId={userId} />
          </>
        }
      />
    </Screen>
  );
}
