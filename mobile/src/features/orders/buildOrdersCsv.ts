// A list of orders as CSV, with one row per order.
import type { Day } from '@loafbook/core/calendar';
import { toMoneyCell } from '@loafbook/core/exports/csv';
import { isStandingOrder } from '@loafbook/core/orders/schedule';
import type { CustomerOrder } from '@loafbook/core/orders/tables';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';

import { toCsvRows, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName } from '@/features/shared/names';
import { describeUnits } from '@/features/sync/recordDetails/lines';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import { formatWeekday, getOrderBadge } from './describeOrder';

export function buildOrdersCsv(orders: readonly CustomerOrder[], today: Day): CsvContent {
  const books = getBooks();
  const records = orders.map((order): CsvRecord => ({
    customer: getRowName(books, 'customer', order.customerId),
    date: isStandingOrder(order) ? null : order.dueDay,
    weekdays: order.weekdays.map(formatWeekday).join(', '),
    time: order.dueTime,
    products: describeUnits(books, order.lines),
    total: toMoneyCell(calculateSaleTotal(order.lines)),
    depositHeld: toMoneyCell(order.depositHeld),
    status: getOrderBadge(order, today)?.label,
    outlet: getRowName(books, 'outlet', order.outletId),
    note: order.note,
  }));
  return { title: i18next.t('navigation.modules.orders'), rows: toCsvRows(records) };
}
