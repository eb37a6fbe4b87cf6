// One day's figures across all outlets. It reads only totals, so its cost is independent of sales.
import { scaleInteger, sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import { addDays, type Day } from '../calendar';
import { buildProfitReport, type ProfitReport } from './profitReport';
import { buildSalesReport, type SalesReport } from './salesReport';

export interface WeekComparison {
  percentChange: number;
  /** Both days are measured from midnight to the start of this hour. */
  endHour: number;
}

export interface DaySummary {
  profit: ProfitReport;
  sales: SalesReport;
  /** Null when the same weekday a week earlier had no revenue in those hours. */
  comparison: WeekComparison | null;
}

/** Stops before the hour of the latest sale, so that a partial period never meets a whole one. */
function compareWithPreviousWeek(books: Books, day: Day): WeekComparison | null {
  const hours = books.findRows('hourlyTotal', 'day', day).map((total) => total.hour);
  const endHour = Math.max(0, ...hours);
  const sumRevenue = (summedDay: Day): number =>
    sumBy(books.findRows('hourlyTotal', 'day', summedDay), ({ hour, revenue }) =>
      hour < endHour ? revenue : 0
    );
  const previous = sumRevenue(addDays(day, -7));
  if (previous <= 0) return null;
  return { percentChange: scaleInteger(sumRevenue(day) - previous, 100, previous), endHour };
}

export function buildDaySummary(books: Books, day: Day): DaySummary {
  const daily = books.findRows('dailyTotal', 'day', day);
  const hourly = books.findRows('hourlyTotal', 'day', day);
  const products = books.findRows('productTotal', 'day', day);
  return {
    profit: buildProfitReport(daily),
    sales: buildSalesReport({ daily, hourly, products }),
    comparison: compareWithPreviousWeek(books, day),
  };
}
