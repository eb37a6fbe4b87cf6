import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sortBy } from '../collections';
import { sumTotals } from '../finance/totalsQuery';
import { toMoney } from '../money';
import { getPastWeek, type BaseInsight } from './insightRule';

export interface PeakHourInsight extends BaseInsight<'peakHour'> {
  hour: number;
  saleCount: number;
  totalSaleCount: number;
}

/** Finds the hour with the most sales in the past week. */
export function findPeakHour(books: Books, today: Day): PeakHourInsight | null {
  const hours = sumTotals(books, {
    kind: 'hourlyTotal',
    ...getPastWeek(today),
    groupFields: ['hour'],
  });
  const [peak] = sortBy(
    hours,
    ({ count }) => -count,
    ({ hour }) => hour
  );
  if (!peak || peak.count === 0) return null;
  const totalSaleCount = sumBy(hours, ({ count }) => count);
  return {
    kind: 'peakHour',
    amount: toMoney(peak.revenue),
    hour: peak.hour,
    saleCount: peak.count,
    totalSaleCount,
  };
}
