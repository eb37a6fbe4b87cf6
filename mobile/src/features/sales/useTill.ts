// Where the active member sells: the one source of the till's outlet, and so its stock, and shift.
import type { Books } from '@loafbook/core/books/books';
import { findOpenShift } from '@loafbook/core/cash/shifts';
import { useMemo } from 'react';

import { useBooks, useMember } from '@/state/books';
import { useWorkingOutlet } from '@/state/outlets';

/** The fields that every record which takes or pays out money carries. */
export interface TillFields {
  outletId: string;
  shiftId: string | null;
}

function selectShiftId(books: Books, userId: string, outletId: string | undefined): string | null {
  return outletId ? (findOpenShift(books, userId, outletId)?.id ?? null) : null;
}

/** Returns null when the member has no outlet to sell from. */
export function useTill(): TillFields | null {
  const outletId = useWorkingOutlet()?.id;
  const shiftId = useBooks(selectShiftId, useMember().userId, outletId);
  return useMemo(() => (outletId ? { outletId, shiftId } : null), [outletId, shiftId]);
}
