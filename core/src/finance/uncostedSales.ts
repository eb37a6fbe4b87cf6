import type { Books } from '../books/books';
import { isDayInRange } from '../calendar';
import type { TotalsScope } from './totalsQuery';

/**
 * Lists the products that had revenue and no cost of goods on a day of `scope`, which overstates
 * profit. It covers only the days whose product totals `books` holds.
 */
export function listUncostedProductIds(books: Books, scope: TotalsScope): string[] {
  const totals = books
    .listRows('productTotal')
    .filter(({ revenue, cogs }) => revenue > 0 && cogs === 0)
    .filter(({ day }) => isDayInRange(day, scope))
    .filter(({ outletId }) => !scope.outletId || outletId === scope.outletId);
  return [...new Set(totals.map(({ itemId }) => itemId))];
}
