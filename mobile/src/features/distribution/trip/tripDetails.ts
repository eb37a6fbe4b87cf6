// A trip with the rows and names that its screens show.
import type { Books } from '@loafbook/core/books/books';
import type { Shift } from '@loafbook/core/cash/tables';
import { sortBy } from '@loafbook/core/collections';
import type { Dispatch, Trip, TripLine } from '@loafbook/core/distribution/tables';
import { listUnacceptedLoads } from '@loafbook/core/distribution/trips';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { includeEntries } from '@loafbook/core/history/referencedEntries';

import { getRowName } from '../../shared/names';

export interface NamedTripLine extends TripLine {
  name: string;
}

export interface TripDetails {
  trip: Trip;
  shift: Shift;
  lines: NamedTripLine[];
  unacceptedLoads: Dispatch[];
  vanName: string;
  driverName: string;
}

/** `entry` supplies the rows of a trip that `deviceBooks` has pruned. */
export function selectTripDetails(
  deviceBooks: Books,
  tripId: string | undefined,
  entry?: HistoryEntry<'trip'>
): TripDetails | null {
  const books = includeEntries(deviceBooks, entry && { trip: [entry] });
  const trip = tripId && books.getRow('trip', tripId);
  const shift = tripId && books.getRow('shift', tripId);
  if (!trip || !shift) return null;
  const lines = books
    .findRows('tripLine', 'tripId', trip.id)
    .map((line) => ({ ...line, name: getRowName(books, 'item', line.itemId) }));
  return {
    trip,
    shift,
    lines: sortBy(lines, (line) => line.name.toLowerCase()),
    unacceptedLoads: listUnacceptedLoads(books, trip.id),
    vanName: getRowName(books, 'outlet', trip.outletId),
    driverName: getRowName(books, 'member', trip.driverMemberId),
  };
}
