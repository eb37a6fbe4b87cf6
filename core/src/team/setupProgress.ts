// How far a new bakery is on the way to its first sale.
import type { Books } from '../books/books';
import { addDays, getLocalDay, type Day } from '../calendar';
import { DAILY_TOTAL_RETENTION_DAYS } from '../finance/tables';
import { hasStockHistory } from '../stock/levels';

export const SETUP_STEPS = ['ingredient', 'receipt', 'product', 'recipe', 'run', 'sale'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. */
export type SetupProgress = Record<SetupStep, boolean>;

function hasStartedTrading(books: Books, today: Day): boolean {
  if (books.listRows('dailyTotal').some((total) => total.sales > 0)) return true;
  // Devices evict old totals but keep stock levels, so in an older bakery those are the evidence.
  const oldestRetainedDay = addDays(today, -DAILY_TOTAL_RETENTION_DAYS);
  return (
    books
      .listRows('bakery')
      .some(({ createdAt, timeZone }) => getLocalDay(createdAt, timeZone) <= oldestRetainedDay) &&
    books.findRows('item', 'category', 'finished').some((item) => hasStockHistory(books, item.id))
  );
}

/** Returns null once the bakery has started trading, whichever steps were skipped. */
export function getSetupProgress(books: Books, today: Day): SetupProgress | null {
  if (hasStartedTrading(books, today)) return null;
  const ingredients = books.findRows('item', 'category', 'raw');
  return {
    ingredient: ingredients.length > 0,
    receipt: ingredients.some((item) => hasStockHistory(books, item.id)),
    product: books.findRows('item', 'category', 'finished').length > 0,
    recipe: books.listRows('recipe').length > 0,
    run: books.listRows('productionRun').some((run) => run.packedAt !== null),
    sale: false,
  };
}
