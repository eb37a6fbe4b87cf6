// The valuation at the end of a past day. It works back from the current stock levels, so its cost
// depends on how long ago the day was and not on the age of the bakery.
import type { Books } from '../books/books';
import { MemoryBooks } from '../books/memoryBooks';
import { addDays, getDayStart, toInstant, type Day, type Instant } from '../calendar';
import { groupBy } from '../collections';
import type { Money } from '../money';
import type { ProductionRun } from '../production/tables';
import { convertUnitsToQuantity, sumQuantity, toQuantity } from '../quantity';
import { getFieldValueAt } from '../review/fieldVersions';
import type { Member } from '../team/tables';
import { calculateValue } from '../unitCost';
import { getCostAt } from './costs';
import { canSeeCost, isProduct, type CostVersion } from './tables';
import { calculateItemValuation, type ItemValuation } from './valuation';
import {
  listValuationCategories,
  listValuationLines,
  sumLines,
  type ValuationCategory,
  type ValuationLine,
} from './valuationLines';

/** A day, and its last millisecond in the bakery's time zone. */
export interface DayEnd {
  day: Day;
  at: Instant;
}

export interface StockHistory {
  /** Stock and product totals after the day. A level may have several entries. */
  laterTotals: {
    itemId: string;
    outletId: string | null;
    netQty: number;
    netDispatchedQty: number;
    units: number;
  }[];
  /** At least the versions that decide each item's cost at the end of the day. */
  costVersions: CostVersion[];
  /** The runs that had started by then, and were neither packed nor cancelled. */
  unpackedRuns: ProductionRun[];
}

export interface PastStockReport {
  items: ItemValuation[];
  totals: Partial<Record<ValuationCategory, Money>>;
  lines: ValuationLine[];
}

export function getDayEnd(day: Day, timeZone: string): DayEnd {
  return { day, at: toInstant(Date.parse(getDayStart(addDays(day, 1), timeZone)) - 1) };
}

/** Returns the items, stock levels and unpacked runs as they were at `at`. */
function buildPastBooks(books: Books, history: StockHistory, at: Instant): Books {
  const pastBooks = new MemoryBooks();
  for (const version of history.costVersions) pastBooks.putRow('costVersion', version);

  for (const item of books.listRows('item')) {
    const unitCost = getCostAt(pastBooks, item, at);
    const factor = getFieldValueAt(books, item, 'factor', at);
    const costPerPurchaseUnit = unitCost && calculateValue(factor, unitCost);
    pastBooks.putRow('item', { ...item, unitCost, factor, costPerPurchaseUnit });
  }

  const totalsByItem = groupBy(history.laterTotals, ({ itemId }) => itemId);
  for (const level of books.listRows('stockLevel')) {
    const totals = (totalsByItem.get(level.itemId) ?? []).filter(
      ({ outletId }) => outletId === level.outletId
    );
    const laterChange = sumQuantity(totals, ({ netQty, units }) =>
      toQuantity(netQty - convertUnitsToQuantity(units))
    );
    const laterDispatchedQty = sumQuantity(totals, (total) => total.netDispatchedQty);
    pastBooks.putRow('stockLevel', {
      ...level,
      qty: toQuantity(level.qty - laterChange),
      netDispatchedQty: toQuantity(level.netDispatchedQty - laterDispatchedQty),
    });
  }

  // Past stages are not stored. Any stage in progress gives the same value.
  for (const run of history.unpackedRuns) {
    pastBooks.putRow('productionRun', { ...run, stage: 'mixing', packedAt: null });
  }
  return pastBooks;
}

export function buildPastStockReport(
  books: Books,
  history: StockHistory,
  at: Instant,
  viewer: Member
): PastStockReport {
  const pastBooks = buildPastBooks(books, history, at);
  const items = pastBooks.listRows('item').filter((item) => canSeeCost(viewer, isProduct(item)));
  const lines = listValuationLines(pastBooks, viewer);
  const totals = listValuationCategories(viewer).map((category) => [
    category,
    sumLines(lines, category),
  ]);
  return {
    items: items.map((item) => calculateItemValuation(pastBooks, item)),
    totals: Object.fromEntries(totals),
    lines,
  };
}
