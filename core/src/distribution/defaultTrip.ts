import { sortBy } from '../collections';
import type { RuleContext } from '../records/recordDefinition';
import type { Trip } from './tables';
import { findOpenTrip } from './trips';

/**
 * Finds the trip of a record that has an `outletId` but no `tripId`. That is the open trip, unless
 * the record is late and was made on a trip that has closed since.
 */
export function findDefaultTrip(context: RuleContext, outletId: string): Trip | undefined {
  const { books, author, at } = context;
  if (books.getRow('outlet', outletId)?.kind !== 'van') return undefined;
  const openTrip = findOpenTrip(books, outletId);
  const isOwnOpenTrip = openTrip?.driverMemberId === author.id;
  if (isOwnOpenTrip && openTrip.openedAt <= at) return openTrip;

  const closedTrips = books.findRows('trip', 'outletId', outletId).filter((trip) => {
    if (trip.closedAt === null || trip.openedAt > at) return false;
    // An offline driver keeps selling after a Manager has closed the trip.
    return at <= trip.closedAt || (trip.driverMemberId === author.id && !isOwnOpenTrip);
  });
  const closedTrip = sortBy(closedTrips, (trip) => trip.openedAt).at(-1);
  return closedTrip && context.isLate('trip', closedTrip.id) ? closedTrip : openTrip;
}
