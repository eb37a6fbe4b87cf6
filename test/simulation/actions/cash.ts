import { isBankPayment } from '@loafbook/core/cash/reverseUnreceivedPayment';
import { calculateExpectedCash, findOpenShift } from '@loafbook/core/cash/shifts';
import { STAFF_DEBT_KINDS, type Shift } from '@loafbook/core/cash/tables';
import { listOpenTrips } from '@loafbook/core/distribution/trips';

import { fromNaira } from '../../support/testBakery';
import type { Runtime } from '../runtime';
import { pickIds, pickOutletId, type ActionContext, type Actions } from './action';

export function pickShift({ runtime, books }: ActionContext, status: Shift['status']) {
  return runtime.pickElement(books.findRows('shift', 'status', status));
}

/** Prefers the member's open trip, then an outlet where they have an open shift. */
export function pickTill(context: ActionContext) {
  const { runtime, books, member } = context;
  const trip = listOpenTrips(books).find(({ driverMemberId }) => driverMemberId === member.id);
  if (trip) return { outletId: trip.outletId, tripId: runtime.pickBoolean(80) ? trip.id : null };
  const ownShift = books
    .findRows('shift', 'status', 'open')
    .find(({ userId }) => userId === member.userId);
  const outletId = member.outletId ?? ownShift?.outletId ?? pickOutletId(context);
  return { outletId, shiftId: findOpenShift(books, member.userId, outletId)?.id };
}

export function pickCountedCash(runtime: Runtime, shift: Shift) {
  return Math.max(0, calculateExpectedCash(shift) + fromNaira(500) * runtime.pickInteger(-2, 1));
}

function buildCashCount(context: ActionContext, status: Shift['status']) {
  const shift = pickShift(context, status);
  return shift && { shiftId: shift.id, countedCash: pickCountedCash(context.runtime, shift) };
}

export const cashActions = {
  'shift.open': {
    weight: 3,
    buildData: (context) => ({
      outletId: pickOutletId(context),
      float: context.runtime.pickInteger(0, fromNaira(5000)),
    }),
  },

  'shift.handOver': {
    weight: 3,
    buildData(context) {
      const shift = pickShift(context, 'open');
      const amount = context.runtime.pickInteger(1, fromNaira(2000));
      return shift && { shiftId: shift.id, amount, takenBy: 'Owner' };
    },
  },

  'shift.close': { weight: 6, buildData: (context) => buildCashCount(context, 'open') },

  'shift.correct': { weight: 12, buildData: (context) => buildCashCount(context, 'closed') },

  'staff.settle': {
    weight: 12,
    buildData(context) {
      const { runtime, books } = context;
      const debts = books.listRows('staffAccount').flatMap((account) =>
        STAFF_DEBT_KINDS.filter((debtKind) => account[debtKind] > 0).map((debtKind) => ({
          userId: account.id,
          debtKind,
          amount: runtime.pickInteger(1, account[debtKind]),
        }))
      );
      const debt = runtime.pickElement(debts);
      if (!debt) return undefined;
      return runtime.pickBoolean(50)
        ? { ...debt, action: 'waiver', reason: 'First time' }
        : { ...debt, ...pickTill(context), action: 'repayment', method: 'cash' };
    },
  },

  'payment.changeMethod': {
    weight: 2,
    buildData({ runtime, books }) {
      const payment = runtime.pickElement(books.findRows('payment', 'purpose', 'sale'));
      if (!payment?.saleId) return undefined;
      const method = payment.method === 'cash' ? 'transfer' : 'cash';
      return { saleId: payment.saleId, paymentId: payment.id, method, reason: 'Wrong button' };
    },
  },

  'payment.confirm': {
    weight: 2,
    buildData({ runtime, books }) {
      const paymentIds = pickIds(runtime, books.listRows('payment').filter(isBankPayment));
      return paymentIds && { paymentIds, isConfirmed: runtime.pickBoolean(70) };
    },
  },

  'payment.reverse': {
    weight: 2,
    buildData({ runtime, books }) {
      const payment = runtime.pickElement(books.listRows('payment').filter(isBankPayment));
      return payment && { paymentId: payment.id, customerId: payment.customerId };
    },
  },
} satisfies Partial<Actions>;
