// How far a new bakery is on the way to its first recipe and sale.
import type { Books } from '../books/books';
import { addDays, getLocalDay, type Day } from '../calendar';
import { DAILY_TOTAL_RETENTION_DAYS } from '../finance/tables';
import { hasStockHistory } from '../stock/levels';

export const SETUP_STEPS = ['ingredient', 'receipt', 'product', 'recipe', 'run', 'sale'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. */
export type SetupProgress = Record<SetupStep, boolean>;

/** A bakery that only resells never writes a recipe, so its remaining steps expire. */
const SETUP_PERIOD_DAYS = 14;

function isBakeryOlderThan(books: Books, dayCount: number, today: Day): boolean {
  const cutoffDay = addDays(today, -dayCount);
  return books
    .listRows('bakery')
    .some(({ createdAt, timeZone }) => getLocalDay(createdAt, timeZone) <= cutoffDay);
}

function hasStartedTrading(books: Books, today: Day): boolean {
  if (books.listRows('dailyTotal').some((total) => total.sales > 0)) return true;
  // Devices evict old totals but keep stock levels, so in an older bakery those are the evidence.
  return (
    isBakeryOlderThan(books, DAILY_TOTAL_RETENTION_DAYS, today) &&
    books.findRows('item', 'category', 'finished').some((item) => hasStockHistory(books, item.id))
  );
}

/** Returns null once the bakery trades and has a recipe, or trades after `SETUP_PERIOD_DAYS`. */
export function getSetupProgress(books: Books, today: Day): SetupProgress | null {
  const hasSale = hasStartedTrading(books, today);
  const hasRecipe = books.listRows('recipe').length > 0;
  if (hasSale && (hasRecipe || isBakeryOlderThan(books, SETUP_PERIOD_DAYS, today))) return null;
  const ingredients = books.findRows('item', 'category', 'raw');
  return {
    ingredient: ingredients.length > 0,
    receipt: ingredients.some((item) => hasStockHistory(books, item.id)),
    product: books.findRows('item', 'category', 'finished').length > 0,
    recipe: hasRecipe,
    run: books.listRows('productionRun').some((run) => run.packedAt !== null),
    sale: hasSale,
  };
}
