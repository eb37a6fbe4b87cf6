import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { groupBy } from '../collections';
import { getDayStatus } from './schedule';
import type { CustomerOrder } from './tables';

export interface OrderedUnits {
  itemId: string;
  units: number;
}

export function listOpenOrders(books: Books): CustomerOrder[] {
  return books.findRows('customerOrder', 'status', 'open');
}

/** Lists the units of each product still to be handed over on `day`, at `outletId` or anywhere. */
export function listOrderedUnits(books: Books, day: Day, outletId?: string): OrderedUnits[] {
  const dueLines = listOpenOrders(books)
    .filter((order) => !outletId || order.outletId === outletId)
    .filter((order) => getDayStatus(order, day) === 'due')
    .flatMap((order) => order.lines);
  return [...groupBy(dueLines, (line) => line.itemId)].map(([itemId, lines]) => ({
    itemId,
    units: sumBy(lines, (line) => line.units),
  }));
}
