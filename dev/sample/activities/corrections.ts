// The manager corrects one mistake on each weekday, and the owner checks it that evening.
import { formatDay, type Day } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { isVoidableRepayment } from '@loafbook/core/customers/voidRepayment';
import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import { listChangeablePayments } from '@loafbook/core/sales/changePaymentMethod';
import { formatReceiptNumber } from '@loafbook/core/sales/receiptNumber';

import type { Task, TaskContext } from '../activity';
import { convertNairaToMoney } from '../catalogue/amounts';
import { SUPPLIES } from '../catalogue/supplies';
import { getSampleId } from '../ids';
import { getReceiptPrefix } from './retailSales';
import { settleRecordFlags } from './review';

interface Correction {
  hour: number;
  execute: (context: TaskContext, day: Day) => void;
}

const MORNING_SALE_COUNTER = 30;
const DEPOSIT_REFUND = { method: 'transfer', amount: convertNairaToMoney(200) } as const;
const FLOUR_PRICE_ERROR = convertNairaToMoney(250);
const REVIEW_HOUR = 20.5;

function getRecordId(day: Day, step: 'mistake' | 'correction' = 'correction'): string {
  return getSampleId('record', `${day}:${step}`);
}

function findLatestRow<Row extends { id: string; createdAt: string }>(
  rows: Row[]
): Row | undefined {
  return sortBy(
    rows,
    (row) => row.createdAt,
    (row) => row.id
  ).at(-1);
}

function correctRepayment({ books, submitRecord }: TaskContext, day: Day): void {
  const entry = findLatestRow(books.findRows('customerEntry', 'kind', 'payment'));
  if (!entry || !isVoidableRepayment(books, entry)) return;
  const method = entry.method === 'cash' ? 'transfer' : 'cash';
  const replacement = { customerId: entry.customerId, method, amount: entry.total } as const;
  const correction = { entryId: entry.id, reason: 'Picked the wrong method', replacement };
  submitRecord('manager', 'customer.voidPayment', correction, { id: getRecordId(day) });
}

function changePaymentMethod({ books, submitRecord }: TaskContext, day: Day): void {
  const receiptNumber = formatReceiptNumber(getReceiptPrefix(day), MORNING_SALE_COUNTER);
  const [sale] = books.findRows('sale', 'receiptNumber', receiptNumber);
  const payment = sale && findLatestRow(listChangeablePayments(books, sale.id));
  if (!sale || !payment) return;
  const method = payment.method === 'cash' ? 'transfer' : 'cash';
  submitRecord(
    'manager',
    'payment.changeMethod',
    { saleId: sale.id, paymentId: payment.id, method, reason: 'Wrong button in the rush' },
    { id: getRecordId(day) }
  );
}

function refundPartOfDeposit({ books, submitRecord }: TaskContext, day: Day): void {
  const order = books.getRow('customerOrder', getSampleId('order', day));
  if (order?.status !== 'open' || order.depositHeld <= DEPOSIT_REFUND.amount) return;
  submitRecord('manager', 'order.refund', {
    outletId: order.outletId,
    orderId: order.id,
    deposit: DEPOSIT_REFUND,
  });
}

function correctFlourPrice({ books, submitRecord }: TaskContext, day: Day): void {
  const movements = books.findRows('movement', 'itemId', SUPPLIES.flour.id);
  const receipt = findLatestRow(movements.filter(({ type }) => type === 'receive'));
  const cost = books.getRow('item', SUPPLIES.flour.id)?.costPerPurchaseUnit;
  // Only the movements of an earlier correction have a reason.
  if (!receipt || receipt.reason || !cost) return;
  submitRecord(
    'manager',
    'stock.correct',
    {
      movementId: receipt.id,
      costPerPurchaseUnit: cost + FLOUR_PRICE_ERROR,
      reason: 'The invoice had the new price',
    },
    { id: getRecordId(day) }
  );
}

/** Runs before the usual accept, so that the cashier miscounts the delivery first. */
function correctDeliveryCount({ books, submitRecord }: TaskContext, day: Day): void {
  const dispatch = books.getRow('dispatch', getSampleId('dispatch', day));
  if (dispatch?.status !== 'sent') return;
  const dispatchId = dispatch.id;
  const counts = dispatch.lines.map(({ itemId, qty }) => ({ itemId, qty }));
  const miscounts = counts.map(({ itemId, qty }) => ({ itemId, qty: qty - ONE_RECIPE_UNIT }));
  submitRecord(
    'cashier',
    'dispatch.accept',
    { dispatchId, counts: miscounts },
    { id: getRecordId(day, 'mistake') }
  );
  submitRecord('manager', 'dispatch.correct', { dispatchId, counts }, { id: getRecordId(day) });
}

const CORRECTIONS_BY_WEEKDAY: Record<string, Correction> = {
  Monday: { hour: 16.2, execute: correctRepayment },
  Tuesday: { hour: 12.5, execute: changePaymentMethod },
  Wednesday: { hour: 8.5, execute: refundPartOfDeposit },
  Thursday: { hour: 10.8, execute: correctFlourPrice },
  Friday: { hour: 6.85, execute: correctDeliveryCount },
};

export function planCorrections(day: Day): Task[] {
  const correction = CORRECTIONS_BY_WEEKDAY[formatDay(day, 'weekday')];
  if (!correction) return [];
  const recordIds = [getRecordId(day, 'mistake'), getRecordId(day)];
  return [
    { hour: correction.hour, execute: (context) => correction.execute(context, day) },
    { hour: REVIEW_HOUR, execute: (context) => settleRecordFlags(context, recordIds) },
  ];
}
