// How far a new bakery is on the way to its first sale.
import type { Books } from '../books/books';
import { hasStockHistory } from '../stock/levels';

export const SETUP_STEPS = ['ingredient', 'receipt', 'product', 'recipe', 'run', 'sale'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. */
export type SetupProgress = Record<SetupStep, boolean>;

/** Returns null once the books hold a sale, whichever steps were skipped. */
export function getSetupProgress(books: Books): SetupProgress | null {
  if (books.listRows('dailyTotal').some((total) => total.sales > 0)) return null;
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
