// Expected sales: the bakery's median total on a weekday × each product's share of recent sales.
import { sumBy } from '../arithmetic';
import {
  addDays,
  getIsoWeekday,
  isDayInRange,
  listDays,
  type Day,
  type DayRange,
} from '../calendar';
import { groupBy, sortBy } from '../collections';
import type { TotalSum } from '../finance/totalsQuery';

const HISTORY_DAY_COUNT = 56;
const SHARE_DAY_COUNT = 28;
const MIN_SAMPLE_COUNT = 2;

/** A product's sales on one day, without the units that were collected as orders. */
export interface DailySales {
  day: Day;
  itemId: string;
  units: number;
}

/** A day with sales, and its units over all products. */
interface OpenDay {
  day: Day;
  weekday: number;
  units: number;
}

export interface DayForecast {
  basis: 'history' | 'closed' | 'insufficientHistory';
  /** The number of past days of this weekday on which the bakery was open. */
  sampleCount: number;
  /** Omits the products that have fewer than `MIN_SAMPLE_COUNT` samples. */
  unitsByItemId: Map<string, number>;
}

export function getHistoryRange(today: Day): DayRange {
  return { from: addDays(today, -HISTORY_DAY_COUNT), to: addDays(today, -1) };
}

/** The plan adds orders itself, so a forecast that included them would count them twice. */
export function excludeOrderedUnits(
  sums: readonly TotalSum<'productTotal', 'day' | 'itemId'>[]
): DailySales[] {
  return sums.map(({ day, itemId, units, orderedUnits }) => ({
    day,
    itemId,
    units: Math.max(units - orderedUnits, 0),
  }));
}

function calculateMedian(values: readonly number[]): number {
  const middleIndex = (values.length - 1) / 2;
  const middle = sortBy(values, Number).slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumBy(middle, Number) / middle.length;
}

function findFirstDay(sales: readonly DailySales[], fallback: Day): Day {
  return sales.reduce((firstDay, { day }) => (day < firstDay ? day : firstDay), fallback);
}

export function sumUnits(sales: readonly { units: number }[]): number {
  return sumBy(sales, ({ units }) => units);
}

/** Measures the share only on the weekdays on which the product sells, so a special keeps its day. */
function calculateShare(
  itemSales: readonly DailySales[],
  historyDays: readonly OpenDay[],
  shareDays: readonly OpenDay[],
  weekday: number
): number {
  const unitsByDay = new Map(itemSales.map(({ day, units }) => [day, units]));
  const sellingWeekdays = new Set(
    historyDays
      .filter(({ day }) => (unitsByDay.get(day) ?? 0) > 0)
      .map((openDay) => openDay.weekday)
  );
  if (!sellingWeekdays.has(weekday)) return 0;
  const sellingDays = shareDays.filter((openDay) => sellingWeekdays.has(openDay.weekday));
  const itemUnits = sumBy(sellingDays, ({ day }) => unitsByDay.get(day) ?? 0);
  return itemUnits === 0 ? 0 : itemUnits / sumUnits(sellingDays);
}

/** Uses only the days before `today`. A day on which no product sold counts as closed. */
export function forecastSales(history: readonly DailySales[], day: Day, today: Day): DayForecast {
  const range = getHistoryRange(today);
  const pastSales = history.filter((sales) => isDayInRange(sales.day, range));
  const openDays = [...groupBy(pastSales, (sales) => sales.day)].map(
    ([openDay, sales]): OpenDay => ({
      day: openDay,
      weekday: getIsoWeekday(openDay),
      units: sumUnits(sales),
    })
  );
  const weekday = getIsoWeekday(day);
  const samples = openDays.filter((openDay) => openDay.weekday === weekday);
  const sampleCount = samples.length;
  const unitsByItemId = new Map<string, number>();

  const pastDays = listDays({ ...range, from: findFirstDay(pastSales, today) }).filter(
    (pastDay) => getIsoWeekday(pastDay) === weekday
  );
  const isMostlyClosed = pastDays.length >= MIN_SAMPLE_COUNT && sampleCount < pastDays.length / 2;
  if (isMostlyClosed && !samples.some((sample) => sample.day === pastDays.at(-1))) {
    return { basis: 'closed', sampleCount, unitsByItemId };
  }
  if (sampleCount < MIN_SAMPLE_COUNT) {
    return { basis: 'insufficientHistory', sampleCount, unitsByItemId };
  }

  const totalUnits = calculateMedian(samples.map(({ units }) => units));
  const firstShareDay = addDays(today, -SHARE_DAY_COUNT);
  const recentDays = openDays.filter((openDay) => openDay.day >= firstShareDay);
  for (const [itemId, itemSales] of groupBy(pastSales, (sales) => sales.itemId)) {
    const firstSaleDay = findFirstDay(itemSales, today);
    const isOnSale = (openDay: OpenDay): boolean => openDay.day >= firstSaleDay;
    if (samples.filter(isOnSale).length < MIN_SAMPLE_COUNT) continue;
    const share = calculateShare(itemSales, openDays, recentDays.filter(isOnSale), weekday);
    unitsByItemId.set(itemId, Math.round(totalUnits * share));
  }
  return { basis: 'history', sampleCount, unitsByItemId };
}
