import {
  buildStatementLines,
  buildTradingHours,
  buildTrend,
  calculatePermille,
  calculateProductProfit,
} from './breakdowns';
import { buildProfitReport } from './profitReport';
import { TOTAL_MEASURES, type Measures } from './tables';

function createSum(day: string, measures: Partial<Measures<'dailyTotal'>>) {
  const zeros = Object.fromEntries(TOTAL_MEASURES.dailyTotal.map((measure) => [measure, 0]));
  return { day, ...(zeros as Measures<'dailyTotal'>), ...measures };
}

test('a share of a total that is not positive is null', () => {
  expect([120, 0, -5].map((whole) => calculatePermille(30, whole))).toEqual([250, null, null]);
});

test('a daily trend includes days without sales', () => {
  const { periods } = buildTrend([createSum('2025-03-02', { sales: 9 })], {
    from: '2025-03-01',
    to: '2025-03-03',
  });
  expect(periods.map(({ profit }) => profit.revenue)).toEqual([0, 9, 0]);
});

test('a long trend is summed by month, within its range', () => {
  const sums = ['2025-01-20', '2025-01-21', '2025-03-02'].map((day) =>
    createSum(day, { sales: 5 })
  );
  const { periods } = buildTrend(sums, { from: '2025-01-10', to: '2025-03-20' });
  expect(periods.map(({ range, profit }) => [range.from, range.to, profit.revenue])).toEqual([
    ['2025-01-10', '2025-01-31', 10],
    ['2025-02-01', '2025-02-28', 0],
    ['2025-03-01', '2025-03-20', 5],
  ]);
});

const HOUR_SUMS = [
  { hour: 9, count: 4, revenue: 40 },
  { hour: 7, count: 1, revenue: 900 },
];

test('trading hours include a quiet hour between two busy ones', () => {
  expect(buildTradingHours(HOUR_SUMS).hours.map(({ count }) => count)).toEqual([1, 0, 4]);
});

test('the peak hour has the most sales, whatever their value', () => {
  expect(buildTradingHours(HOUR_SUMS).peak?.hour).toBe(9);
});

test('an hour with only returns is no peak', () => {
  expect(buildTradingHours([{ hour: 9, count: 0, revenue: -40 }]).peak).toBeUndefined();
});

test('a statement shows deductions as negative amounts', () => {
  const sum = createSum('2025-03-02', {
    sales: 100,
    returns: 2,
    cogs: 60,
    wasteLoss: 2,
    cashLoss: 1,
    expenses: 10,
    cashIn: 80,
    purchases: 60,
  });
  expect(buildStatementLines(buildProfitReport([sum]))).toMatchObject({
    returns: -2,
    cogs: -60,
    losses: -3,
    expenses: -10,
    netProfit: 25,
    purchases: -60,
    cashAfterPurchases: 10,
  });
});

test('a long trend without totals has no periods', () => {
  expect(buildTrend([], { from: '2025-01-01', to: '2025-12-31' }).periods).toEqual([]);
});

test('a product sold under its cost has a negative profit', () => {
  expect(calculateProductProfit({ units: 1, orderedUnits: 0, revenue: 500, cogs: 600 })).toBe(-100);
});
