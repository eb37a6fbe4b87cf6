// What to bake on each of the next days: orders + expected sales − stock and runs in progress.
import type { Books } from '../books/books';
import { addDays, listDays, type Day } from '../calendar';
import { sortBy } from '../collections';
import { listOrderedUnits } from '../orders/demand';
import { normalizeName } from '../search';
import { isProduct, type Item } from '../stock/tables';
import { assignRecipes, planBatches, type PlannedRun } from './batches';
import {
  buildSalesPattern,
  forecastSales,
  type DailySales,
  type DayForecast,
  type SalesPattern,
} from './forecast';
import { listSupplies, sumReservedUnits } from './supply';

export const PLAN_DAY_COUNT = 7;

/** Units added to a product's demand by hand, or removed from it, by day and then by item id. */
type PlanAdjustments = Record<Day, Record<string, number>>;

export interface PlanLine {
  item: Item;
  /** `unusableRecipe`: each of its recipes is inactive or lists an archived item. */
  source: 'recipe' | 'purchase' | 'unusableRecipe';
  orderedUnits: number;
  /** Sales still expected on the day. Null without a forecast for the product. */
  expectedUnits: number | null;
  adjustmentUnits: number;
  /** Stock and runs in progress, less what earlier days use and later days have reserved. */
  availableUnits: number;
  neededUnits: number;
}

export interface DayPlan extends Omit<DayForecast, 'unitsByItemId'> {
  day: Day;
  lines: PlanLine[];
  runs: PlannedRun[];
}

export interface PlanInput {
  today: Day;
  /** The current hour in the bakery's time zone. */
  hour: number;
  /** Includes today's sales so far. */
  history: readonly DailySales[];
  adjustments: PlanAdjustments;
}

/** Compares `hour` with the latest hour in which anything sold during the past week. */
function isAfterClosing(books: Books, { today, hour }: PlanInput): boolean {
  const firstDay = addDays(today, -7);
  const totals = books.listRows('hourlyTotal').filter(({ day }) => day >= firstDay);
  return totals.some(({ day }) => day < today) && totals.every((total) => total.hour < hour);
}

function forecastRemainingSales(
  books: Books,
  input: PlanInput,
  pattern: SalesPattern,
  day: Day
): DayForecast {
  const { history, today } = input;
  const forecast = forecastSales(pattern, day);
  if (day !== today) return forecast;
  const isClosed = isAfterClosing(books, input);
  const soldUnits = new Map(
    history.filter((sales) => sales.day === today).map(({ itemId, units }) => [itemId, units])
  );
  const unitsByItemId = new Map(
    [...forecast.unitsByItemId].map(([itemId, units]) => [
      itemId,
      isClosed ? 0 : Math.max(units - (soldUnits.get(itemId) ?? 0), 0),
    ])
  );
  return { ...forecast, unitsByItemId };
}

/** Plans `PLAN_DAY_COUNT` days from today. Each day starts with the supply that the last one left. */
export function buildBakePlan(books: Books, input: PlanInput): DayPlan[] {
  const { today, adjustments } = input;
  const products = sortBy(
    books.listRows('item').filter((item) => isProduct(item) && !item.archived),
    (item) => normalizeName(item.name)
  );
  const pattern = buildSalesPattern(input.history, today);
  const supplies = listSupplies(books, products);
  const assignments = assignRecipes(books);
  const assignedIds = new Set(assignments.flatMap(({ productIds }) => [...productIds]));

  function getSource({ id }: Item): PlanLine['source'] {
    if (assignedIds.has(id)) return 'recipe';
    const hasRecipe = books.findRows('recipeOutput', 'productItemId', id).length > 0;
    return hasRecipe ? 'unusableRecipe' : 'purchase';
  }

  return listDays({ from: today, to: addDays(today, PLAN_DAY_COUNT - 1) }).map((day) => {
    const { unitsByItemId, ...forecast } = forecastRemainingSales(books, input, pattern, day);
    const orders = new Map(
      listOrderedUnits(books, day, today).map(({ itemId, units }) => [itemId, units])
    );
    const reservedUnits = sumReservedUnits(books, day);
    const lines = supplies.map((supply): PlanLine => {
      const { item } = supply;
      const orderedUnits = orders.get(item.id) ?? 0;
      const expectedUnits = unitsByItemId.get(item.id) ?? null;
      const adjustmentUnits = adjustments[day]?.[item.id] ?? 0;
      const demandUnits = Math.max(orderedUnits + (expectedUnits ?? 0) + adjustmentUnits, 0);
      const availableUnits = Math.max(supply.units - (reservedUnits.get(item.id) ?? 0), 0);
      supply.units -= Math.min(availableUnits, demandUnits);
      return {
        item,
        source: getSource(item),
        orderedUnits,
        expectedUnits,
        adjustmentUnits,
        availableUnits,
        neededUnits: Math.max(demandUnits - availableUnits, 0),
      };
    });
    const neededUnits = new Map(lines.map((line) => [line.item.id, line.neededUnits]));
    return { ...forecast, day, lines, runs: planBatches(books, assignments, neededUnits) };
  });
}

/** Returns tomorrow, unless today's orders exceed the stock and runs in progress. */
export function getDefaultPlanDay(dayPlans: readonly DayPlan[], today: Day): Day {
  const hasUnbakedOrder = dayPlans.some(
    ({ day, lines }) =>
      day === today && lines.some((line) => line.orderedUnits > line.availableUnits)
  );
  return hasUnbakedOrder ? today : addDays(today, 1);
}

/** The adjustment that gives `neededUnits`. Unlike a fixed figure, it lets a run lower the line. */
export function calculateAdjustment(line: PlanLine, neededUnits: number): number {
  const deficit = line.orderedUnits + (line.expectedUnits ?? 0) - line.availableUnits;
  return neededUnits === Math.max(deficit, 0) ? 0 : neededUnits - deficit;
}
