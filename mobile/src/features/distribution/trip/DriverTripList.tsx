// One driver's closed trips, newest first. It scrolls itself, beneath `header`.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import type { Trip } from '@loafbook/core/distribution/tables';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { SectionLabel, VirtualList } from '@/ui';

import { TripRow } from './TripRow';

interface DriverTripListProps {
  userId: string;
  header: ReactNode;
}

export function selectClosedTrips(books: Books, userId: string): Trip[] {
  const memberId = books.findRows('member', 'userId', userId)[0]?.id;
  const trips = books
    .findRows('trip', 'status', 'closed')
    .filter((trip) => trip.driverMemberId === memberId);
  return sortBy(trips, (trip) => trip.openedAt).reverse();
}

export function DriverTripList({ userId, header }: DriverTripListProps): ReactElement {
  const { t } = useTranslation();
  const trips = useBooks(selectClosedTrips, userId);
  return (
    <VirtualList
      items={trips}
      getKey={(trip) => trip.id}
      renderRow={(trip) => <TripRow tripId={trip.id} />}
      header={
        <>
          {header}
          {trips.length > 0 && <SectionLabel>{t('trip.recentTrips')}</SectionLabel>}
        </>
      }
    />
  );
}
