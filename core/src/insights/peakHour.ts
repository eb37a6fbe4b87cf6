import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sortBy } from '../collections';
import { sumTotals } from '../finance/totalsQuery';
import { sumMoney, toMoney, type Money } from '../money';
import { getPastWeek, type BaseInsight } from './insightRule';

export interface PeakHourInsight extends BaseInsight<'peakHour'> {
  hour: number;
  totalRevenue: Money;
}

/** Finds the hour with the most revenue in the past week. */
export function findPeakHour(books: Books, today: Day): PeakHourInsight | null {
  const hours = sumTotals(books, {
    kind: 'hourlyTotal',
    ...getPastWeek(today),
    groupFields: ['hour'],
  });
  const [peak] = sortBy(
    hours,
    ({ revenue }) => -revenue,
    ({ hour }) => hour
  );
  if (!peak || peak.revenue <= 0) return null;
  const totalRevenue = sumMoney(hours, ({ revenue }) => revenue);
  return { kind: 'peakHour', amount: toMoney(peak.revenue), hour: peak.hour, totalRevenue };
}
