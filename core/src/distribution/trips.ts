// Reading trips.
import { requireRow, type Books } from '../books/books';
import type { Instant } from '../calendar';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import {
  OPEN_TRIP_STATUSES,
  type Dispatch,
  type Trip,
  type TripCounts,
  type TripLine,
} from './tables';

/** `id` may be a reload's, because a device that missed the open trip takes its load for a new trip. */
export function requireTrip(books: Books, id: string): Trip {
  return (
    books.getRow('trip', id) ??
    requireRow(books, 'trip', books.getRow('dispatch', id)?.tripId ?? id)
  );
}

export function isReloadAfter(load: Dispatch, at: Instant): boolean {
  return load.id !== load.tripId && load.sentAt > at;
}

export function listOpenTrips(books: Books): Trip[] {
  return OPEN_TRIP_STATUSES.flatMap((status) => books.findRows('trip', 'status', status));
}

export function findOpenTrip(books: Books, vanId: string): Trip | undefined {
  return listOpenTrips(books).find((trip) => trip.outletId === vanId);
}

export function listUnacceptedLoads(books: Books, tripId: string): Dispatch[] {
  const loads = books
    .findRows('dispatch', 'status', 'sent')
    .filter((load) => load.tripId === tripId);
  return sortBy(
    loads,
    (load) => load.sentAt,
    (load) => load.id
  );
}

/** Returns a line of zeros for a product that the trip has not touched. */
export function getTripLine(books: Books, trip: Trip, itemId: string): TripLine {
  const id = deriveRowId(trip.id, `line:${itemId}`);
  return (
    books.findRows('tripLine', 'tripId', trip.id).find((line) => line.id === id) ?? {
      id,
      tripId: trip.id,
      driverMemberId: trip.driverMemberId,
      itemId,
      accepted: 0,
      sold: 0,
      customerReturns: 0,
      wasted: 0,
      damaged: 0,
      broughtBack: 0,
      shortage: 0,
      retailPrice: null,
    }
  );
}

/** What the van should still hold. Once leftovers are declared, this is the shortage. */
export function calculateUnitsOnBoard(counts: TripCounts): number {
  const unitsOut = counts.sold + counts.wasted + counts.damaged + counts.broughtBack;
  return counts.accepted + counts.customerReturns - unitsOut;
}
