// How long an item's stock lasts at its recent rate of use.
import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import { addDays, countDays, type Day } from '../calendar';
import { sortBy } from '../collections';
import type { StockTotal } from '../finance/tables';
import { convertUnitsToQuantity } from '../quantity';
import { getOutletStock, getTotalStock } from './levels';

const RATE_WINDOW_DAYS = 7;

type DailyFlow = Pick<StockTotal, 'day' | 'outletId' | 'netQty' | 'usedQty'>;

/** Stock totals leave out sales, so product totals supply them. */
function listDailyFlows(books: Books, itemId: string): DailyFlow[] {
  const sales = books.findRows('productTotal', 'itemId', itemId).map(({ day, outletId, units }) => {
    const soldQty: number = convertUnitsToQuantity(units);
    return { day, outletId, netQty: -soldQty, usedQty: soldQty };
  });
  return sortBy([...books.findRows('stockTotal', 'itemId', itemId), ...sales], ({ day }) => day);
}

/**
 * Returns the whole days left at the average use of the seven days before `today`, or null if there
 * is no stock or no use. An item that began that window with no stock is averaged from its arrival.
 */
export function estimateDaysLeft(
  books: Books,
  itemId: string,
  today: Day,
  outletId?: string
): number | null {
  const qty = outletId ? getOutletStock(books, itemId, outletId) : getTotalStock(books, itemId);
  const windowStart = addDays(today, -RATE_WINDOW_DAYS);
  const flows = listDailyFlows(books, itemId).filter(
    (flow) => flow.day >= windowStart && (!outletId || flow.outletId === outletId)
  );
  const usedQty = sumBy(flows, (flow) => (flow.day < today ? flow.usedQty : 0));
  const [firstFlow] = flows;
  if (!firstFlow || qty <= 0 || usedQty <= 0) return null;

  const startingQty = qty - sumBy(flows, (flow) => flow.netQty);
  const from = startingQty > 0 ? windowStart : firstFlow.day;
  return Math.floor((qty * countDays({ from, to: addDays(today, -1) })) / usedQty);
}
