import { addDays, listDays } from '../calendar';
import {
  buildSalesPattern,
  excludeOrderedUnits,
  forecastSales,
  getHistoryRange,
  type DailySales,
} from './forecast';

const TODAY = '2026-03-02';

/** `weeklyUnits` starts with last week. Null is a day without a sale. */
function buildHistory(itemId: string, weeklyUnits: (number | null)[]) {
  return weeklyUnits.flatMap((units, index) =>
    units === null ? [] : [{ day: addDays(TODAY, -7 * (index + 1)), itemId, units }]
  );
}

const forecastToday = (history: DailySales[]) =>
  forecastSales(buildSalesPattern(history, TODAY), TODAY);
const forecastLoaves = (history: DailySales[]) => forecastToday(history).unitsByItemId.get('loaf');

test.each([
  ['an outlier does not move the forecast', [10, 500, 12], 12],
  ['an even sample count takes the rounded mean of the middle two', [10, 13], 12],
  ['closed days are not samples', [10, null, null, null, 20], 15],
  ['days over eight weeks old are not samples', [2, 2, 2, 2, 8, 8, 8, 8, 8], 5],
])('%s', (_, weeklyUnits, expectedUnits) => {
  expect(forecastLoaves(buildHistory('loaf', weeklyUnits))).toBe(expectedUnits);
});

test.each([0, -1])('sales %d days from today are not a sample', (offset) => {
  const sales = { day: addDays(TODAY, offset), itemId: 'loaf', units: 99 };
  expect(forecastLoaves([...buildHistory('loaf', [10, 20]), sales])).toBe(15);
});

test('a product takes its share of the last four weeks', () => {
  const buns = buildHistory('bun', [2, 2, 2, 2, 9, 9, 9]);
  expect(forecastLoaves([...buns, ...buildHistory('loaf', [8, 8, 8, 8, 1, 1, 1])])).toBe(8);
});

test('a product that sells on one weekday is expected on that weekday only', () => {
  const buns = listDays(getHistoryRange(TODAY)).map((day) => ({ day, itemId: 'bun', units: 50 }));
  const history = [...buns, ...buildHistory('loaf', Array<number>(8).fill(10))];
  expect(forecastLoaves(history)).toBe(10);
  expect(
    forecastSales(buildSalesPattern(history, TODAY), addDays(TODAY, 1)).unitsByItemId.get('loaf')
  ).toBe(0);
});

test("days before a product's first sale do not lower its share", () => {
  const history = [...buildHistory('bun', [5, 5, 5]), ...buildHistory('loaf', [8, 8])];
  expect(forecastLoaves(history)).toBe(8);
});

test.each([
  ['insufficientHistory', [10]],
  ['closed', [null, null, null, 10, 10]],
])('a day whose basis is %s has no expected sales', (basis, weeklyUnits) => {
  const forecast = forecastToday(buildHistory('loaf', weeklyUnits));
  expect([forecast.basis, forecast.unitsByItemId.size]).toEqual([basis, 0]);
});

test('collected orders are excluded from the history', () => {
  const sum = { day: TODAY, itemId: 'loaf', units: 30, orderedUnits: 20, revenue: 0, cogs: 0 };
  expect(excludeOrderedUnits([sum])).toEqual([{ day: TODAY, itemId: 'loaf', units: 10 }]);
});

test('a product that has not sold for four weeks is expected to sell nothing', () => {
  const history = [
    ...buildHistory('bun', [20, 20, 20, 20, 20, 20]),
    ...buildHistory('loaf', [null, null, null, null, 50, 50]),
  ];
  expect(forecastLoaves(history)).toBe(0);
});

test('a product that first sold last week has no forecast yet', () => {
  expect(
    forecastLoaves([...buildHistory('bun', [20, 20, 20]), ...buildHistory('loaf', [50])])
  ).toBeUndefined();
});
