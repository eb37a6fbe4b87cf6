// Runs every insight rule and ranks the results.
import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sortBy } from '../collections';
import type { Bakery } from '../team/tables';
import { listAgeingDebts, type AgeingDebtInsight } from './ageingDebts';
import { findBestSeller, type BestSellerInsight } from './bestSeller';
import { listLapsedCustomers, type LapsedCustomerInsight } from './lapsedCustomers';
import { listLowMargins, type LowMarginInsight } from './lowMargins';
import { findPeakHour, type PeakHourInsight } from './peakHour';
import { listRedRuns, type RedRunInsight } from './redRuns';
import { listRepeatedShortages, type RepeatedShortageInsight } from './repeatedShortages';
import { listStockouts, type StockoutInsight } from './stockouts';
import { findTopPaymentMethod, type TopPaymentMethodInsight } from './topPaymentMethod';

export const MIN_SALES_DAYS = 7;
const MAX_INSIGHTS_PER_RULE = 5;

export type Insight =
  | AgeingDebtInsight
  | BestSellerInsight
  | LapsedCustomerInsight
  | LowMarginInsight
  | PeakHourInsight
  | RedRunInsight
  | RepeatedShortageInsight
  | StockoutInsight
  | TopPaymentMethodInsight;

/** Both lists are empty while `salesDayCount` is under `MIN_SALES_DAYS`. */
export interface InsightReport {
  salesDayCount: number;
  /** Most money at stake first. */
  problems: Insight[];
  /** Ranked after every problem, because their amounts are sales and not money at risk. */
  patterns: Insight[];
}

function rankByAmount(insights: Insight[]): Insight[] {
  return sortBy(insights, ({ amount }) => -amount);
}

export function buildInsightReport(books: Books, bakery: Bakery, today: Day): InsightReport {
  const salesTotals = books.listRows('dailyTotal').filter(({ sales }) => sales > 0);
  const salesDayCount = new Set(salesTotals.map(({ day }) => day)).size;
  if (salesDayCount < MIN_SALES_DAYS) return { salesDayCount, problems: [], patterns: [] };

  const problems = [
    listRedRuns(books, today, bakery.timeZone),
    listLowMargins(books, today, bakery),
    listStockouts(books, today),
    listAgeingDebts(books, today),
    listLapsedCustomers(books, today, bakery.timeZone),
    listRepeatedShortages(books, today),
  ].flatMap((insights) => rankByAmount(insights).slice(0, MAX_INSIGHTS_PER_RULE));
  const patterns = [
    findPeakHour(books, today),
    findBestSeller(books, today),
    findTopPaymentMethod(books),
  ].filter((insight) => insight !== null);
  return { salesDayCount, problems: rankByAmount(problems), patterns };
}
