import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';

import { useBooks } from '@/state/books';
import { type HistoryLookup, useHistoryEntry } from '@/state/history';

import { selectTripDetails, type TripDetails } from './tripDetails';

interface TripLookup extends Omit<HistoryLookup<'trip'>, 'entry'> {
  details: TripDetails | null;
  /** Submit it with a record about this trip, which the device may have pruned. */
  history: ReferencedEntries;
}

/** Returns a trip, from the server if the device does not hold it. */
export function useTripDetails(tripId: string): TripLookup {
  const { entry, ...lookup } = useHistoryEntry('trip', tripId);
  const details = useBooks(selectTripDetails, tripId, entry);
  return { ...lookup, details, history: { trip: entry ? [entry] : [] } };
}
