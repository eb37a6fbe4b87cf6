import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import type { Books } from '../books/books';
import { MemoryBooks } from '../books/memoryBooks';
import { ROW_KINDS } from '../books/tables';
import { DEFAULT_TIME_ZONE } from '../calendar';
import { sortBy } from '../collections';
import { buildProfitReport } from './profitReport';
import { buildSalesReport } from './salesReport';
import {
  addIncrement,
  addLedgerRowToTotals,
  getTotalDay,
  isLedgerKind,
  isTotalKind,
} from './totals';

const bakery = new DoughBakery();
const { loafId, bunId, outletId } = bakery;
bakery.packRun(bakery.startRunAtPackaging(), 45, 20);
bakery.submitRecord('sale.make', bakery.buildSale(loafId, 9));
bakery.submitRecord('sale.make', bakery.buildSale(bunId, 10), { at: '2026-03-02T23:30:00.000Z' });
const expense = { category: 'Diesel', amount: fromNaira(500) };
bakery.submitRecord('expense.add', { ...expense, date: '2026-03-02', outletId });
bakery.submitRecord('expense.add', { ...expense, date: '2026-03-01' });

const getDayProfit = (day: string) =>
  buildProfitReport(bakery.books.findRows('dailyTotal', 'day', day));

const salesReport = buildSalesReport({
  daily: bakery.listRows('dailyTotal'),
  hourly: bakery.listRows('hourlyTotal'),
  products: bakery.listRows('productTotal'),
});

test('net profit deducts cost of goods, losses and expenses from revenue', () => {
  expect(getDayProfit('2026-03-02').netProfit).toBe(fromNaira(9000 - 10_000 - 5555.56 - 500));
});

test('net cash deducts expenses but not purchases', () => {
  expect(getDayProfit('2026-03-02').netCash).toBe(fromNaira(8500));
});

test("a sale counts on the bakery's local day", () => {
  expect(getDayProfit('2026-03-03').revenue).toBe(fromNaira(2000));
});

test('an expense counts on its own date', () => {
  expect(getDayProfit('2026-03-01').expenses).toBe(fromNaira(500));
});

test("a sale counts in the bakery's local hour", () => {
  expect(salesReport.hourly[0]).toEqual({ count: 1, revenue: fromNaira(2000) });
});

test('products rank by units sold', () => {
  expect(salesReport.products).toEqual([
    { itemId: bunId, units: 10, revenue: fromNaira(2000) },
    { itemId: loafId, units: 9, revenue: fromNaira(9000) },
  ]);
});

test('payments add up by method', () => {
  expect(salesReport.payments).toEqual({
    cash: fromNaira(11_000),
    transfer: 0,
    card: 0,
    credit: 0,
  });
});

describe('rebuilding from the ledger', () => {
  const listLedgerRows = () =>
    ROW_KINDS.filter(isLedgerKind).flatMap((kind) =>
      bakery.listRows(kind).map((row) => ({ kind, row }))
    );
  const listTotals = (books: Books) =>
    ROW_KINDS.filter(isTotalKind).flatMap((kind) =>
      sortBy(books.listRows(kind), ({ id }) => id).map((row) => ({ kind, row }))
    );

  test('gives the totals that posting gave', () => {
    const books = new MemoryBooks();
    for (const { kind, row } of listLedgerRows())
      addLedgerRowToTotals(books, kind, row, DEFAULT_TIME_ZONE);
    expect(listTotals(books)).toEqual(listTotals(bakery.books));
  });

  test('gives the same totals from increments that were calculated apart', () => {
    const increments = listLedgerRows().flatMap(({ kind, row }) => {
      const rowBooks = new MemoryBooks();
      addLedgerRowToTotals(rowBooks, kind, row, DEFAULT_TIME_ZONE);
      return listTotals(rowBooks);
    });
    const books = new MemoryBooks();
    for (const { kind, row } of increments) addIncrement(books, kind, row);
    expect(listTotals(books)).toEqual(listTotals(bakery.books));
  });
});

test("a total's day can be read from its id", () => {
  const days = bakery.listRows('expenseTotal').map(({ id }) => getTotalDay(id));
  expect(days).toEqual(['2026-03-02', '2026-03-01']);
});
