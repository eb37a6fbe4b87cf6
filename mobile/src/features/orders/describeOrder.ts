// Words an order's schedule and state.
import { addDays, formatDay, formatTime, type Day } from '@loafbook/core/calendar';
import { getDayStatus, isOverdue, WEEKDAYS } from '@loafbook/core/orders/schedule';
import type { CustomerOrder } from '@loafbook/core/orders/tables';

import { i18next } from '@/i18n';
import type { Status } from '@/ui';

const { t } = i18next;

/** The date formatters need a whole date, even to name a weekday or a time. */
const REFERENCE_SUNDAY = '2023-12-31';

export function formatWeekday(isoWeekday: number): string {
  return formatDay(addDays(REFERENCE_SUNDAY, isoWeekday), 'shortWeekday');
}

export function formatDueTime(dueTime: string): string {
  return formatTime(`${REFERENCE_SUNDAY}T${dueTime}:00.000Z`, 'UTC');
}

function describeDays({ weekdays, dueDay }: CustomerOrder): string {
  if (weekdays.length === 0) return formatDay(dueDay, 'withWeekday');
  return weekdays.length === WEEKDAYS.length
    ? t('orders.everyDay')
    : weekdays.map(formatWeekday).join(', ');
}

/** "Sat 7 Mar, 2:00 pm" or "Mon, Thu, 6:00 am". */
export function describeSchedule(order: CustomerOrder): string {
  const day = describeDays(order);
  return order.dueTime ? t('dates.dayAndTime', { day, time: formatDueTime(order.dueTime) }) : day;
}

/** Null for an order that is simply due on a later day. */
export function getOrderBadge(
  order: CustomerOrder,
  today: Day
): { status: Status; label: string } | null {
  if (order.status !== 'open' && order.depositHeld > 0) {
    return { status: 'warning', label: t('orders.status.unsettled') };
  }
  const dayStatus = getDayStatus(order, today);
  if (dayStatus === 'due') return { status: 'warning', label: t('orders.status.dueToday') };
  if (dayStatus !== 'unscheduled') {
    return {
      status: dayStatus === 'collected' ? 'success' : 'neutral',
      label: t(`orders.status.${dayStatus}`),
    };
  }
  return isOverdue(order, today) ? { status: 'error', label: t('orders.status.overdue') } : null;
}
