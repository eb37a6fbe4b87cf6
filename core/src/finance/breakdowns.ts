// Totals arranged for reports: over time, by hour and as shares.
import { scaleInteger, sumBy } from '../arithmetic';
import { countDays, listDays, type DayRange } from '../calendar';
import { groupBy, sortBy } from '../collections';
import { getMonthRange, getMonthStart } from '../dayRanges';
import { buildProfitReport, type ProfitReport } from './profitReport';
import { buildSalesReport } from './salesReport';
import type { TotalSum } from './totalsQuery';

const MAX_DAILY_TREND_DAYS = 62;

type HourSum = TotalSum<'hourlyTotal', 'hour'>;

interface Trend {
  interval: 'day' | 'month';
  /** Oldest first, without gaps. A month is clipped to the trend's range. */
  periods: { range: DayRange; profit: ProfitReport }[];
}

/** Returns `part` in thousandths of `whole`, or null unless `whole` is positive. */
export function calculatePermille(part: number, whole: number): number | null {
  return whole > 0 ? scaleInteger(part, 1000, whole) : null;
}

/** A long range is summed by month, from its first month with totals to its last. */
export function buildTrend(sums: readonly TotalSum<'dailyTotal', 'day'>[], range: DayRange): Trend {
  if (countDays(range) <= MAX_DAILY_TREND_DAYS) {
    const periods = listDays(range).map((day) => ({
      range: { from: day, to: day },
      profit: buildProfitReport(sums.filter((sum) => sum.day === day)),
    }));
    return { interval: 'day', periods };
  }
  const sumsByMonth = groupBy(sums, ({ day }) => getMonthStart(day));
  const monthStarts = [...sumsByMonth.keys()].sort();
  const lastStart = monthStarts.at(-1) ?? range.to;
  const periods: Trend['periods'] = [];
  for (let start = monthStarts[0]; start && start <= lastStart; start = getMonthStart(start, 1)) {
    const { to } = getMonthRange(start);
    periods.push({
      range: { from: start < range.from ? range.from : start, to: to > range.to ? range.to : to },
      profit: buildProfitReport(sumsByMonth.get(start) ?? []),
    });
  }
  return { interval: 'month', periods };
}

/** Lists every hour from the first in `sums` to the last. The peak has the most sales. */
export function buildTradingHours(sums: readonly HourSum[]): { hours: HourSum[]; peak?: HourSum } {
  const activeHours = sums.map(({ hour }) => hour);
  const hours = buildSalesReport({ daily: [], hourly: sums, products: [] })
    .hourly.map((sum, hour) => ({ hour, ...sum }))
    .filter(({ hour }) => hour >= Math.min(...activeHours) && hour <= Math.max(...activeHours));
  const [peak] = sortBy(
    hours.filter(({ count }) => count > 0),
    ({ count }) => -count,
    ({ revenue }) => -revenue
  );
  return { hours, peak };
}

export function calculateProductProfit({ revenue, cogs }: TotalSum<'productTotal', never>): number {
  return revenue - cogs;
}

/** The lines of a profit and cash flow statement, signed so that each subtotal is their sum. */
export function buildStatementLines(profit: ProfitReport): Record<StatementLine, number> {
  const negateAmount = (amount: number): number => 0 - amount;
  return {
    ...profit,
    returns: negateAmount(profit.returns),
    cogs: negateAmount(profit.cogs),
    losses: sumBy(Object.values(profit.losses), negateAmount),
    expenses: negateAmount(profit.expenses),
    purchases: negateAmount(profit.purchases),
    cashAfterPurchases: profit.netCash - profit.purchases,
    cashShort: profit.losses.cash,
  };
}

export type StatementLine = keyof ProfitReport | 'cashAfterPurchases' | 'cashShort';
