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

interface ProductPattern {
  itemId: string;
  firstSaleDay: Day;
  /** The ISO weekdays on which it has sold. */
  weekdays: Set<number>;
  /** Its fraction of the bakery's recent units on those weekdays. */
  share: number;
}

/** What the forecasts of all days share. */
export interface SalesPattern {
  /** From the first sale to yesterday. */
  days: Day[];
  openDays: OpenDay[];
  products: ProductPattern[];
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

function findFirstDay(sales: readonly { day: Day }[], fallback: Day): Day {
  return sales.reduce((firstDay, { day }) => (day < firstDay ? day : firstDay), fallback);
}

export function sumUnits(sales: readonly { units: number }[]): number {
  return sumBy(sales, ({ units }) => units);
}

/** Measures the share only on the weekdays on which the product sells, so a special keeps its day. */
function summarizeProduct(
  itemSales: readonly [DailySales, ...DailySales[]],
  openDays: readonly OpenDay[],
  firstShareDay: Day
): ProductPattern {
  const { itemId } = itemSales[0];
  const firstSaleDay = findFirstDay(itemSales, itemSales[0].day);
  const unitsByDay = new Map(itemSales.map(({ day, units }) => [day, units]));
  const getUnits = ({ day }: OpenDay): number => unitsByDay.get(day) ?? 0;
  const weekdays = new Set(
    openDays.filter((openDay) => getUnits(openDay) > 0).map(({ weekday }) => weekday)
  );
  const sellingDays = openDays.filter(
    ({ day, weekday }) => day >= firstShareDay && day >= firstSaleDay && weekdays.has(weekday)
  );
  const itemUnits = sumBy(sellingDays, getUnits);
  const share = itemUnits === 0 ? 0 : itemUnits / sumUnits(sellingDays);
  return { itemId, firstSaleDay, weekdays, share };
}

/** Uses only the days before `today`. A day on which no product sold counts as closed. */
export function buildSalesPattern(history: readonly DailySales[], today: Day): SalesPattern {
  const range = getHistoryRange(today);
  const pastSales = history.filter((sales) => isDayInRange(sales.day, range));
  const openDays = [...groupBy(pastSales, (sales) => sales.day)].map(([day, sales]): OpenDay => ({
    day,
    weekday: getIsoWeekday(day),
    units: sumUnits(sales),
  }));
  const firstShareDay = addDays(today, -SHARE_DAY_COUNT);
  return {
    days: listDays({ ...range, from: findFirstDay(openDays, today) }),
    openDays,
    products: [...groupBy(pastSales, (sales) => sales.itemId).values()].map((itemSales) =>
      summarizeProduct(itemSales, openDays, firstShareDay)
    ),
  };
}

export function forecastSales({ days, openDays, products }: SalesPattern, day: Day): DayForecast {
  const weekday = getIsoWeekday(day);
  const samples = openDays.filter((openDay) => openDay.weekday === weekday);
  const sampleCount = samples.length;
  const unitsByItemId = new Map<string, number>();

  const pastDays = days.filter((pastDay) => getIsoWeekday(pastDay) === weekday);
  const isMostlyClosed = pastDays.length >= MIN_SAMPLE_COUNT && sampleCount < pastDays.length / 2;
  if (isMostlyClosed && !samples.some((sample) => sample.day === pastDays.at(-1))) {
    return { basis: 'closed', sampleCount, unitsByItemId };
  }
  if (sampleCount < MIN_SAMPLE_COUNT) {
    return { basis: 'insufficientHistory', sampleCount, unitsByItemId };
  }

  const totalUnits = calculateMedian(samples.map(({ units }) => units));
  for (const { itemId, firstSaleDay, weekdays, share } of products) {
    if (samples.filter((sample) => sample.day >= firstSaleDay).length < MIN_SAMPLE_COUNT) continue;
    unitsByItemId.set(itemId, weekdays.has(weekday) ? Math.round(totalUnits * share) : 0);
  }
  return { basis: 'history', sampleCount, unitsByItemId };
}
