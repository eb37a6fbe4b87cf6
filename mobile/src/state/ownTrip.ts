// The trip that the active member is driving.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import type { Trip } from '@loafbook/core/distribution/tables';
import { listOpenTrips } from '@loafbook/core/distribution/trips';

import { selectMember, useBooks } from './books';

function selectOwnTrip(books: Books): Trip | undefined {
  const memberId = selectMember(books).id;
  return sortBy(
    listOpenTrips(books).filter((trip) => trip.driverMemberId === memberId),
    (trip) => (trip.status === 'accepted' ? 0 : 1),
    (trip) => trip.openedAt
  )[0];
}

/** Of several open trips, returns the accepted one, else the oldest. */
export function useOwnTrip(): Trip | undefined {
  return useBooks(selectOwnTrip);
}

export function useIsDriving(): boolean {
  return useOwnTrip() !== undefined;
}
