import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sortBy } from '../collections';
import { sumTotals } from '../finance/totalsQuery';
import { toMoney } from '../money';
import { getPastWeek, type BaseInsight } from './insightRule';

export interface BestSellerInsight extends BaseInsight<'bestSeller'> {
  itemId: string;
  units: number;
}

/** Finds the product that sold the most units in the past week, net of returns. */
export function findBestSeller(books: Books, today: Day): BestSellerInsight | null {
  const [best] = sortBy(
    sumTotals(books, { kind: 'productTotal', ...getPastWeek(today), groupFields: ['itemId'] }),
    ({ units }) => -units,
    ({ itemId }) => itemId
  );
  if (!best || best.units <= 0) return null;
  return {
    kind: 'bestSeller',
    amount: toMoney(best.revenue),
    itemId: best.itemId,
    units: best.units,
  };
}
