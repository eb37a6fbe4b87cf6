// Each day a customer orders for an event two days later, and pays half as a deposit.
import { addDays, type Day } from '@loafbook/core/calendar';
import { calculateAmountDue } from '@loafbook/core/orders/takeDeposit';
import { formatReceiptNumber } from '@loafbook/core/sales/receiptNumber';

import type { Task, TaskContext } from '../activity';
import { CUSTOMERS } from '../catalogue/customers';
import { PRODUCTS } from '../catalogue/products';
import { getSampleId } from '../ids';
import { getSellableUnits } from '../stock';

const LEAD_TIME_DAYS = 2;
const ORDERING_CUSTOMERS = CUSTOMERS.filter((customer) => customer.hasStandingOrder);

const EVENT_ORDERS = [
  { itemId: PRODUCTS.cupcake.id, units: 6, note: 'Pink icing. Write “Happy birthday” on the box.' },
  { itemId: PRODUCTS.meatPie.id, units: 6, note: 'For a staff meeting. Wrap each one.' },
  { itemId: PRODUCTS.familyLoaf.id, units: 4, note: 'Their driver will pick up.' },
];

function placeOrder({ books, outletIds, random, submitRecord }: TaskContext, dueDay: Day): void {
  const { itemId, units, note } = random.pickone(EVENT_ORDERS);
  const unitPrice = books.getRow('item', itemId)?.retailPrice;
  if (!unitPrice) return;
  const order = {
    outletId: outletIds.shop,
    customerId: random.pickone(ORDERING_CUSTOMERS).id,
    lines: [{ itemId, units, unitPrice }],
    dueDay,
    dueTime: '09:00',
    note,
    deposit: { method: 'transfer' as const, amount: (units / 2) * unitPrice },
  };
  submitRecord('manager', 'order.place', order, { id: getSampleId('order', dueDay) });
}

function collectOrder(context: TaskContext, day: Day): void {
  const { books, submitRecord } = context;
  const order = books.getRow('customerOrder', getSampleId('order', day));
  if (order?.status !== 'open') return;
  const { id: orderId, outletId, mode, customerId, lines, depositHeld } = order;
  if (lines.some(({ itemId, units }) => getSellableUnits(context, itemId, 'shop') < units)) {
    const refund = { method: 'transfer' as const, amount: depositHeld };
    submitRecord('manager', 'order.cancel', { outletId, orderId, refund });
    return;
  }
  submitRecord('manager', 'sale.make', {
    outletId,
    mode,
    customerId,
    lines,
    collection: { orderId, depositUsed: depositHeld },
    payments: [{ method: 'transfer', amount: calculateAmountDue(order) }],
    receiptNumber: formatReceiptNumber(`E${day.replaceAll('-', '').slice(2)}`, 1),
  });
}

export function planOrders(day: Day): Task[] {
  return [
    { hour: 9, execute: (context) => collectOrder(context, day) },
    { hour: 14, execute: (context) => placeOrder(context, addDays(day, LEAD_TIME_DAYS)) },
  ];
}
