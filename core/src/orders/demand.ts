import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { groupBy } from '../collections';
import { getDayStatus, isOverdue } from './schedule';
import type { CustomerOrder } from './tables';

interface OrderedUnits {
  itemId: string;
  units: number;
}

export function listOpenOrders(books: Books): CustomerOrder[] {
  return books.findRows('customerOrder', 'status', 'open');
}

/** Lists each product's units still to be handed over on `day`. Overdue ones count on `today`. */
export function listOrderedUnits(books: Books, day: Day, today: Day): OrderedUnits[] {
  const dueLines = listOpenOrders(books)
    .filter(
      (order) => getDayStatus(order, day) === 'due' || (day === today && isOverdue(order, today))
    )
    .flatMap((order) => order.lines);
  return [...groupBy(dueLines, (line) => line.itemId)].map(([itemId, lines]) => ({
    itemId,
    units: sumBy(lines, (line) => line.units),
  }));
}
