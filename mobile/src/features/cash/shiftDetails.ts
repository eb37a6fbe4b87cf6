// What a shift's row and its sheet both show.
import type { Books } from '@loafbook/core/books/books';
import { calculateCashShort } from '@loafbook/core/cash/shifts';
import type { Shift } from '@loafbook/core/cash/tables';
import { toMoney, type Money } from '@loafbook/core/money';
import { hasPermission } from '@loafbook/core/permissions';
import type { Href } from 'expo-router';

import { selectMember } from '@/state/books';

import { getRowName } from '../shared/names';

export interface CountResult {
  outcome: 'short' | 'over' | 'exact';
  /** Never negative. */
  difference: Money;
}

export function getCountResult(shift: Shift): CountResult {
  const short = calculateCashShort(shift);
  const difference = toMoney(Math.abs(short));
  if (short === 0) return { outcome: 'exact', difference };
  return { outcome: short > 0 ? 'short' : 'over', difference };
}

/** A trip's shift opens as the trip. A driver has no other shifts. */
export function selectShiftHref(books: Books, shiftId: string): Href {
  const isTrip =
    books.getRow('trip', shiftId) !== undefined ||
    !hasPermission(selectMember(books), 'sellAtCounter');
  return isTrip ? `/trip/${shiftId}` : `/shift/${shiftId}`;
}

export function selectOutletName(books: Books, shift: Shift): string {
  return getRowName(books, 'outlet', shift.outletId);
}
