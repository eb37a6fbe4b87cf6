// How expenses are listed and grouped. Categories that `normalizeName` equates are one category.
import type { Books } from '../books/books';
import { groupBy, sortBy } from '../collections';
import { sumMoney, type Money } from '../money';
import { normalizeName } from '../search';
import { isProduct } from '../stock/tables';
import type { Expense } from './tables';

interface CategorySum {
  category: string;
  amount: Money;
}

export function isSameCategory(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

/** Omits reversals and the expenses that they cancel. */
export function omitVoidedExpenses(expenses: readonly Expense[]): Expense[] {
  const voidedIds = new Set(expenses.map((expense) => expense.reversesId));
  return expenses.filter(({ id, reversesId }) => !reversesId && !voidedIds.has(id));
}

/** Returns one sum per category, largest first, under the spelling with the largest amount. */
export function sumByCategory(
  totals: readonly { category: string; amount: number }[]
): CategorySum[] {
  const nonZeroTotals = totals.filter(({ amount }) => amount !== 0);
  const groups = groupBy(
    sortBy(nonZeroTotals, ({ amount }) => -amount),
    ({ category }) => normalizeName(category)
  );
  const sums = [...groups.values()].map((group) => ({
    category: group[0].category,
    amount: sumMoney(group, ({ amount }) => amount),
  }));
  return sortBy(sums, ({ amount }) => -amount);
}

function padWords(text: string): string {
  return ` ${text
    .split(/[\s,.;:()/-]+/)
    .filter(Boolean)
    .map(normalizeName)
    .join(' ')} `;
}

/** Returns the name of a material, or one of `commonNames`, that `text` contains as whole words. */
export function findMaterialName(
  books: Books,
  text: string,
  commonNames: readonly string[]
): string | undefined {
  const materials = books.listRows('item').filter((item) => !isProduct(item) && !item.archived);
  const words = padWords(text);
  return [...materials.map(({ name }) => name), ...commonNames].find((name) =>
    words.includes(padWords(name))
  );
}
