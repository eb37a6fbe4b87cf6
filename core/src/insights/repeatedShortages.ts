import type { Books } from '../books/books';
import { addDays, type Day } from '../calendar';
import { groupBy } from '../collections';
import { sumTotals } from '../finance/totalsQuery';
import { sumMoney } from '../money';
import type { BaseInsight } from './insightRule';

export const SHORTAGE_WINDOW_DAYS = 30;
const MIN_SHORT_DAYS = 2;

export interface RepeatedShortageInsight extends BaseInsight<'repeatedShortage'> {
  userId: string;
  dayCount: number;
}

/** Groups van and cash shortages by who held them. The amount is net of overages and repayments. */
export function listRepeatedShortages(books: Books, today: Day): RepeatedShortageInsight[] {
  const shortages = sumTotals(books, {
    kind: 'lossTotal',
    from: addDays(today, 1 - SHORTAGE_WINDOW_DAYS),
    to: today,
    groupFields: ['userId', 'cause', 'day'],
  }).filter(({ cause }) => cause === 'shortage' || cause === 'cash');
  return [...groupBy(shortages, ({ userId }) => userId)].flatMap(([userId, totals]) => {
    const dayCount = new Set(totals.filter((total) => total.amount > 0).map(({ day }) => day)).size;
    const amount = sumMoney(totals, (total) => total.amount);
    if (dayCount < MIN_SHORT_DAYS || amount <= 0) return [];
    return { kind: 'repeatedShortage', amount, userId, dayCount };
  });
}
