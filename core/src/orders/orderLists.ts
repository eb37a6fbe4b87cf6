import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sortBy } from '../collections';
import { sumMoney, type Money } from '../money';
import { getDayStatus, isStandingOrder } from './schedule';
import type { CustomerOrder } from './tables';

const END_OF_DAY = '24:00';

interface OrderLists {
  /** Unsettled single orders and today's standing orders, earliest first. */
  pending: CustomerOrder[];
  standing: CustomerOrder[];
  /** Latest first. */
  settled: CustomerOrder[];
  /** Orders due today or overdue. */
  dueCount: number;
  depositsHeld: Money;
}

export function buildOrderLists(books: Books, today: Day): OrderLists {
  const getDueDay = (order: CustomerOrder): Day => (isStandingOrder(order) ? today : order.dueDay);
  const isRepeating = (order: CustomerOrder): boolean =>
    order.status === 'open' && isStandingOrder(order);
  const orders = sortBy(
    books.listRows('customerOrder'),
    getDueDay,
    (order) => order.dueTime ?? END_OF_DAY,
    (order) => order.createdAt
  );
  const pending = orders.filter((order) =>
    isRepeating(order) ? getDayStatus(order, today) === 'due' : order.settledAt === null
  );
  const settled = orders.filter((order) => order.settledAt !== null);
  return {
    pending,
    standing: orders.filter(isRepeating),
    settled: sortBy(settled, (order) => order.settledAt).reverse(),
    dueCount: pending.filter((order) => order.status === 'open' && getDueDay(order) <= today)
      .length,
    depositsHeld: sumMoney(orders, (order) => order.depositHeld),
  };
}
