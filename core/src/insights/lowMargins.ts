import { scaleInteger } from '../arithmetic';
import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sumTotals } from '../finance/totalsQuery';
import { toMoney, type Money } from '../money';
import { findHighestCost } from '../prices/replacementCost';
import { convertUnitsToQuantity, ONE_RECIPE_UNIT } from '../quantity';
import { calculateMargin } from '../recipes/margins';
import { getBakerySetting, type Bakery } from '../team/tables';
import { calculateValue } from '../unitCost';
import { getPastWeek, type BaseInsight } from './insightRule';

export interface LowMarginInsight extends BaseInsight<'lowMargin'> {
  itemId: string;
  /** Null for a product that is bought in. */
  recipeId: string | null;
  averagePrice: Money;
  cost: Money;
  percent: number;
  minMarginPercent: number;
}

/**
 * Compares today's cost with the past week's average price. The amount is the profit that a week of
 * the same sales would lack to reach the minimum margin.
 */
export function listLowMargins(
  books: Books,
  today: Day,
  bakery: Pick<Bakery, 'minMarginPercent'>
): LowMarginInsight[] {
  const minMarginPercent = getBakerySetting(bakery, 'minMarginPercent');
  const products = sumTotals(books, {
    kind: 'productTotal',
    ...getPastWeek(today),
    groupFields: ['itemId'],
  });
  return products.flatMap(({ itemId, units, revenue }) => {
    if (units <= 0 || books.getRow('item', itemId)?.archived) return [];
    const averagePrice = toMoney(scaleInteger(revenue, 1, units));
    const highestCost = findHighestCost(books, itemId);
    if (!highestCost || averagePrice <= 0) return [];

    const { recipeId, unitCost } = highestCost;
    const profit = revenue - calculateValue(convertUnitsToQuantity(units), unitCost);
    const amount = toMoney(scaleInteger(revenue, minMarginPercent, 100) - profit);
    if (amount <= 0) return [];

    const cost = calculateValue(ONE_RECIPE_UNIT, unitCost);
    const { percent } = calculateMargin(averagePrice, unitCost, bakery);
    return {
      kind: 'lowMargin',
      amount,
      itemId,
      recipeId,
      averagePrice,
      cost,
      percent,
      minMarginPercent,
    };
  });
}
