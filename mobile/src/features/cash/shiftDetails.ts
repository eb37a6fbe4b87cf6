// What a shift's row and its sheet both show.
import type { Books } from '@loafbook/core/books/books';
import { calculateCashShort } from '@loafbook/core/cash/shifts';
import type { Shift } from '@loafbook/core/cash/tables';
import { toMoney, type Money } from '@loafbook/core/money';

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

export function selectOutletName(books: Books, shift: Shift): string {
  return getRowName(books, 'outlet', shift.outletId);
}
