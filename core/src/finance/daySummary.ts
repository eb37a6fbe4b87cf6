// One day's figures. It reads only totals, so its cost is independent of sales.
import { scaleInteger } from '../arithmetic';
import type { Books } from '../books/books';
import type { Row } from '../books/tables';
import { addDays, type Day } from '../calendar';
import { sumMoney, type Money } from '../money';
import { buildProfitReport, type ProfitReport } from './profitReport';
import { buildSalesReport, type SalesReport } from './salesReport';
import type { TotalKind } from './tables';

export interface WeekComparison {
  percentChange: number;
  previousRevenue: Money;
  /** Both days are measured from midnight to the start of this hour. */
  endHour: number;
}

export interface DaySummary {
  profit: ProfitReport;
  sales: SalesReport;
  /** Null when the same weekday a week earlier had no revenue in those hours. */
  comparison: WeekComparison | null;
}

function filterByOutlet<Total extends Row<TotalKind>>(totals: Total[], outletId?: string): Total[] {
  return totals.filter((total) => !outletId || total.outletId === outletId);
}

function compareWithPreviousWeek(
  books: Books,
  day: Day,
  endHour: number,
  outletId?: string
): WeekComparison | null {
  const sumRevenue = (summedDay: Day): Money =>
    sumMoney(
      filterByOutlet(books.findRows('hourlyTotal', 'day', summedDay), outletId),
      ({ hour, revenue }) => (hour < endHour ? revenue : 0)
    );
  const previousRevenue = sumRevenue(addDays(day, -7));
  if (previousRevenue <= 0) return null;
  const percentChange = scaleInteger(sumRevenue(day) - previousRevenue, 100, previousRevenue);
  return { percentChange, previousRevenue, endHour };
}

/** The comparison stops before `currentHour`, so that a partial hour never meets a whole one. */
export function buildDaySummary(
  books: Books,
  day: Day,
  currentHour: number,
  outletId?: string
): DaySummary {
  const daily = filterByOutlet(books.findRows('dailyTotal', 'day', day), outletId);
  const hourly = filterByOutlet(books.findRows('hourlyTotal', 'day', day), outletId);
  const products = filterByOutlet(books.findRows('productTotal', 'day', day), outletId);
  return {
    profit: buildProfitReport(daily),
    sales: buildSalesReport({ daily, hourly, products }),
    comparison: compareWithPreviousWeek(books, day, currentHour, outletId),
  };
}
