// One day's figures. It reads only totals, so its cost is independent of sales.
import { scaleInteger, sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import type { Row } from '../books/tables';
import { addDays, type Day } from '../calendar';
import { sumMoney, type Money } from '../money';
import { buildProfitReport, type ProfitReport } from './profitReport';
import { buildSalesReport, type SalesReport } from './salesReport';
import type { TotalKind } from './tables';

export interface WeekComparison {
  /** Null while the day has no revenue in those hours, because "100% less" says nothing. */
  percentChange: number | null;
  previousRevenue: Money;
  saleCount: number;
  previousSaleCount: number;
  /** Both days are measured from midnight to the start of this hour. */
  endHour: number;
}

export interface DaySummary {
  profit: ProfitReport;
  sales: SalesReport;
  /** Null when the same weekday a week earlier had no revenue in those hours. */
  comparison: WeekComparison | null;
  /** That whole weekday, because an expense has a date but no time. Null if it has no records. */
  previousProfit: ProfitReport | null;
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
  function sumSales(summedDay: Day): { revenue: Money; count: number } {
    const totals = filterByOutlet(books.findRows('hourlyTotal', 'day', summedDay), outletId).filter(
      ({ hour }) => hour < endHour
    );
    return {
      revenue: sumMoney(totals, ({ revenue }) => revenue),
      count: sumBy(totals, ({ count }) => count),
    };
  }
  const { revenue: previousRevenue, count: previousSaleCount } = sumSales(addDays(day, -7));
  if (previousRevenue <= 0) return null;
  const { revenue, count: saleCount } = sumSales(day);
  const percentChange =
    revenue > 0 ? scaleInteger(revenue - previousRevenue, 100, previousRevenue) : null;
  return { percentChange, previousRevenue, saleCount, previousSaleCount, endHour };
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
  const previousDaily = filterByOutlet(
    books.findRows('dailyTotal', 'day', addDays(day, -7)),
    outletId
  );
  return {
    profit: buildProfitReport(daily),
    sales: buildSalesReport({ daily, hourly, products }),
    comparison: compareWithPreviousWeek(books, day, currentHour, outletId),
    previousProfit: previousDaily.length > 0 ? buildProfitReport(previousDaily) : null,
  };
}
