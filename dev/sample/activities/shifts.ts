// The cashier works a shift at the shop each day, and the manager checks the bank the next morning.
import { formatDay, type Day } from '@loafbook/core/calendar';
import { isBankPayment } from '@loafbook/core/cash/reverseUnreceivedPayment';
import { calculateExpectedCash, findOpenShift } from '@loafbook/core/cash/shifts';
import type { Shift } from '@loafbook/core/cash/tables';
import { sortBy, splitIntoChunks } from '@loafbook/core/collections';
import { LIMITS } from '@loafbook/core/limits';

import type { Task, TaskContext } from '../activity';
import { convertNairaToMoney } from '../catalogue/amounts';
import { STAFF_NAMES } from '../staff';

const FLOAT = convertNairaToMoney(10_000);
const PAY_OUT = { category: 'Levies', note: 'Market levy', amount: convertNairaToMoney(500) };
const HAND_OVER = { takenBy: STAFF_NAMES.manager, amount: convertNairaToMoney(30_000) };
/** A negative amount is cash over. */
const SHORT_NAIRA = [0, 0, 0, 0, 0, 200, 500, 1500, -100];
const UNRECEIVED_LIKELIHOOD_PERCENT = 15;

function createShiftTask(
  hour: number,
  execute: (context: TaskContext, shift: Shift) => void
): Task {
  return {
    hour,
    execute(context) {
      const shift = findCashierShift(context);
      if (shift) execute(context, shift);
    },
  };
}

function findCashierShift({ books, members, outletIds }: TaskContext): Shift | undefined {
  const { cashier } = members;
  return cashier && findOpenShift(books, cashier.userId, outletIds.shop);
}

function openShift(context: TaskContext): void {
  if (findCashierShift(context)) return;
  context.submitRecord('cashier', 'shift.open', { outletId: context.outletIds.shop, float: FLOAT });
}

function handOverCash({ submitRecord }: TaskContext, shift: Shift): void {
  if (calculateExpectedCash(shift) < HAND_OVER.amount + FLOAT) return;
  submitRecord('cashier', 'shift.handOver', { ...HAND_OVER, shiftId: shift.id });
}

function closeShift({ random, submitRecord }: TaskContext, shift: Shift): void {
  const countedCash = Math.max(
    calculateExpectedCash(shift) - convertNairaToMoney(random.pickone(SHORT_NAIRA)),
    0
  );
  submitRecord('cashier', 'shift.close', { shiftId: shift.id, countedCash });
}

function checkBank({ books, random, submitRecord }: TaskContext): void {
  const payments = sortBy(
    books
      .listRows('payment')
      .filter((payment) => isBankPayment(payment) && !books.getRow('paymentCheck', payment.id)),
    (payment) => payment.id
  );
  const unreceived = random.bool({ likelihood: UNRECEIVED_LIKELIHOOD_PERCENT })
    ? payments.find(({ method, customerId }) => method === 'transfer' && customerId === null)
    : undefined;
  if (unreceived) submitRecord('manager', 'payment.reverse', { paymentId: unreceived.id });

  const arrivedIds = payments.filter((payment) => payment !== unreceived).map(({ id }) => id);
  for (const paymentIds of splitIntoChunks(arrivedIds, LIMITS.linesPerRecord)) {
    submitRecord('manager', 'payment.confirm', { paymentIds, isConfirmed: true });
  }
}

export function planShifts(day: Day): Task[] {
  const isSaturday = formatDay(day, 'weekday') === 'Saturday';
  return [
    // Before the first sale, so that the current day's payments stay unchecked.
    { hour: 4.8, execute: checkBank },
    { hour: 6.8, execute: openShift },
    createShiftTask(11.2, ({ submitRecord }, shift) =>
      submitRecord('cashier', 'expense.add', { ...PAY_OUT, date: day, shiftId: shift.id })
    ),
    ...(isSaturday ? [createShiftTask(14.5, handOverCash)] : []),
    createShiftTask(21.1, closeShift),
  ];
}
