// Promotes a trip that a Manager has to close or confirm.
import type { Trip } from '@loafbook/core/distribution/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { Button, LeadCard } from '@/ui';

export function UrgentTripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const vanName = useBooks(getRowName, 'outlet', trip.outletId);
  const driver = useBooks(getRowName, 'member', trip.driverMemberId);
  const time = useDateFormat().formatInstant(trip.closedAt ?? trip.openedAt);
  const reason = trip.closedAt ? 'unconfirmed' : 'overdue';
  return (
    <LeadCard
      overline={t(`vans.urgent.${reason}.overline`)}
      title={vanName}
      caption={t(`vans.urgent.${reason}.caption`, { driver, time })}
    >
      <Button
        label={t(`vans.urgent.${reason}.action`)}
        variant="dark"
        trailingIcon="arrow-right"
        onPress={() => router.navigate(`/trip/${trip.id}`)}
      />
    </LeadCard>
  );
}
