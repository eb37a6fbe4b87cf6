// On which days an order is due.
import { addDays, getIsoWeekday, listDays, type Day } from '../calendar';
import type { CustomerOrder } from './tables';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** How long a standing order remembers a collected or skipped day. It bounds the row's size. */
const DAY_RETENTION_DAYS = 62;

export type OrderDayStatus =
  'due' | 'collected' | 'cancelled' | 'skipped' | 'paused' | 'unscheduled';

export function isStandingOrder({ weekdays }: Pick<CustomerOrder, 'weekdays'>): boolean {
  return weekdays.length > 0;
}

function isScheduledOn(order: CustomerOrder, day: Day): boolean {
  if (!isStandingOrder(order)) return day === order.dueDay;
  return day >= order.dueDay && order.weekdays.includes(getIsoWeekday(day));
}

export function getDayStatus(order: CustomerOrder, day: Day): OrderDayStatus {
  if (order.status !== 'open') return order.status;
  if (!isScheduledOn(order, day)) return 'unscheduled';
  if (!isStandingOrder(order)) return 'due';
  if (order.collectedDays.includes(day)) return 'collected';
  if (order.isPaused) return 'paused';
  return order.skippedDays.includes(day) ? 'skipped' : 'due';
}

export function isOverdue(order: CustomerOrder, today: Day): boolean {
  return order.status === 'open' && !isStandingOrder(order) && order.dueDay < today;
}

/** Lists a standing order's days, whatever their status, from `today` or its start to a week later. */
export function listScheduledDays(order: CustomerOrder, today: Day): Day[] {
  const from = order.dueDay > today ? order.dueDay : today;
  return listDays({ from, to: addDays(from, WEEKDAYS.length) }).filter((day) =>
    isScheduledOn(order, day)
  );
}

/** A single order stays due after its day. A standing order's missed day lapses. */
export function findNextDueDay(order: CustomerOrder, today: Day): Day | undefined {
  const days = isStandingOrder(order) ? listScheduledDays(order, today) : [order.dueDay];
  return days.find((day) => getDayStatus(order, day) === 'due');
}

/** Adds `day` to `days`, and drops those that are too old to matter. */
export function addRecentDay(days: readonly Day[], day: Day, today: Day): Day[] {
  const oldestDay = addDays(today, -DAY_RETENTION_DAYS);
  return [...days.filter((other) => other !== day && other >= oldestDay), day].sort();
}
