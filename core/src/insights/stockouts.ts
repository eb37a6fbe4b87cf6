import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sumTotals } from '../finance/totalsQuery';
import { toQuantity, type Quantity } from '../quantity';
import { estimateDaysLeft } from '../stock/daysLeft';
import { getTotalStock } from '../stock/levels';
import { isProduct } from '../stock/tables';
import { calculateValue } from '../unitCost';
import { getPastWeek, type BaseInsight } from './insightRule';

const MAX_DAYS_LEFT = 3;

export interface StockoutInsight extends BaseInsight<'stockout'> {
  itemId: string;
  daysLeft: number;
  qty: Quantity;
  usedQty: Quantity;
}

/**
 * Lists materials that are gone or nearly gone. Products are left out, because bread is meant to
 * sell out. The amount is the past week's use at today's cost.
 */
export function listStockouts(books: Books, today: Day): StockoutInsight[] {
  const totals = sumTotals(books, {
    kind: 'stockTotal',
    ...getPastWeek(today),
    groupFields: ['itemId'],
  });
  return totals.flatMap((total) => {
    const { itemId } = total;
    const usedQty = toQuantity(total.usedQty);
    const item = books.getRow('item', itemId);
    if (!item || item.archived || isProduct(item) || usedQty <= 0) return [];

    const qty = getTotalStock(books, itemId);
    const daysLeft = estimateDaysLeft(books, itemId, today) ?? 0;
    if (daysLeft > MAX_DAYS_LEFT) return [];
    const amount = calculateValue(usedQty, item.unitCost);
    return { kind: 'stockout', amount, itemId, daysLeft, qty, usedQty };
  });
}
