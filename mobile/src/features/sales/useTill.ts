// Where the active member sells: the one source of the till's outlet, stock, shift and trip.
import type { Books } from '@loafbook/core/books/books';
import { findOpenShift } from '@loafbook/core/cash/shifts';
import type { Till } from '@loafbook/core/sales/till';
import { useMemo } from 'react';

import { useBooks, useMember, usePermission } from '@/state/books';
import { useWorkingOutlet } from '@/state/outlets';
import { useOwnTrip } from '@/state/ownTrip';

function selectShiftId(books: Books, userId: string, outletId: string | undefined): string | null {
  return outletId ? (findOpenShift(books, userId, outletId)?.id ?? null) : null;
}

/** Returns the member's till at a store or shop, or null when they may work at none. */
export function useCounterTill(): Till | null {
  const outletId = useWorkingOutlet('counter')?.id;
  const shiftId = useBooks(selectShiftId, useMember().userId, outletId);
  return useMemo(
    () => (outletId ? { outletId, shiftId, tripId: null } : null),
    [outletId, shiftId]
  );
}

/** Returns the van's till during the member's trip. A Manager keeps the counter until they accept. */
export function useTill(): Till | null {
  const counterTill = useCounterTill();
  const canSellAtCounter = usePermission('sellAtCounter');
  const trip = useOwnTrip();
  return useMemo(() => {
    if (canSellAtCounter && trip?.status !== 'accepted') return counterTill;
    return trip ? { outletId: trip.outletId, shiftId: trip.id, tripId: trip.id } : null;
  }, [canSellAtCounter, counterTill, trip]);
}
