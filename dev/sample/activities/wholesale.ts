// Regular customers collect their orders from the bakehouse at dawn, and repay on set weekdays.
import { formatDay, type Day } from '@loafbook/core/calendar';
import { calculateCreditLeft } from '@loafbook/core/customers/credit';
import { WEEKDAYS } from '@loafbook/core/orders/schedule';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';

import type { Task, TaskContext } from '../activity';
import { convertNairaToMoney, roundToStep } from '../catalogue/amounts';
import { CUSTOMERS, type SampleCustomer } from '../catalogue/customers';
import { PRODUCTS, type ProductKey } from '../catalogue/products';
import { getSampleId } from '../ids';
import { getSellableUnits } from '../stock';

const REPAYMENT_STEP = convertNairaToMoney(1000);

function placeStandingOrder(context: TaskContext, sample: SampleCustomer, dueDay: Day): void {
  const { id: customerId, dailyOrder = {} } = sample;
  const id = getSampleId('order', customerId);
  if (context.books.getRow('customerOrder', id)) return;
  const lines = Object.entries(dailyOrder).map(([productKey, units]) => {
    const { id: itemId, wholesalePrice } = PRODUCTS[productKey as ProductKey];
    return { itemId, units, unitPrice: convertNairaToMoney(wholesalePrice) };
  });
  const schedule = { dueDay, dueTime: '05:00', weekdays: [...WEEKDAYS] };
  context.submitRecord(
    'manager',
    'order.place',
    { outletId: context.outletIds.store, mode: 'wholesale', customerId, lines, ...schedule },
    { id }
  );
}

function sellOrder(context: TaskContext, sample: SampleCustomer, receiptNumber: string): void {
  const { id: customerId, dailyOrder = {}, maxPurchaseCount = Infinity } = sample;
  const customer = context.books.getRow('customer', customerId);
  if (!customer || customer.purchaseCount >= maxPurchaseCount) return;
  const lines = Object.entries(dailyOrder).flatMap(([productKey, orderedUnits]) => {
    const itemId = PRODUCTS[productKey as ProductKey].id;
    const item = context.books.getRow('item', itemId);
    const units = Math.min(orderedUnits, getSellableUnits(context, itemId, 'store'));
    if (!item?.wholesalePrice || item.archived || units <= 0) return [];
    return { itemId, units, unitPrice: item.wholesalePrice };
  });
  if (lines.length === 0) return;
  const amount = calculateSaleTotal(lines);
  const hasCredit = amount <= (calculateCreditLeft(customer) ?? Infinity);
  context.submitRecord('manager', 'sale.make', {
    outletId: context.outletIds.store,
    mode: 'wholesale',
    customerId,
    lines,
    collection: sample.hasStandingOrder ? { orderId: getSampleId('order', customerId) } : null,
    receiptNumber,
    payments: [{ method: hasCredit ? 'credit' : 'cash', amount }],
  });
}

function repayDebt(
  { books, outletIds, random, submitRecord }: TaskContext,
  customerId: string
): void {
  const balance = books.getRow('customer', customerId)?.balance ?? 0;
  const fraction = random.floating({ min: 0.6, max: 0.95 });
  const amount = Math.min(balance, roundToStep(balance * fraction, REPAYMENT_STEP));
  if (amount === 0) return;
  const method = random.pickone(['cash', 'transfer'] as const);
  submitRecord('manager', 'customer.pay', {
    customerId,
    outletId: outletIds.store,
    method,
    amount,
  });
}

export function planWholesale(day: Day): Task[] {
  const weekday = formatDay(day, 'weekday');
  const receiptSeries = `W${day.replaceAll('-', '').slice(2)}`;
  const standingOrders = CUSTOMERS.filter((customer) => customer.hasStandingOrder).map(
    (customer): Task => ({
      hour: 4.5,
      execute: (context) => placeStandingOrder(context, customer, day),
    })
  );
  const orders = CUSTOMERS.map((customer, index): Task => ({
    hour: 4.75 + index / 20,
    execute: (context) =>
      sellOrder(context, customer, `${receiptSeries}-${String(index + 1).padStart(4, '0')}`),
  }));
  const repayments = CUSTOMERS.filter(({ repaymentWeekdays }) =>
    repaymentWeekdays?.includes(weekday)
  ).map(({ id }): Task => ({ hour: 16, execute: (context) => repayDebt(context, id) }));
  return [...orders, ...repayments, ...standingOrders];
}
