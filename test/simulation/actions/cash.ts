import { isBankPayment } from '@loafbook/core/cash/reverseUnreceivedPayment';
import { calculateExpectedCash, findOpenShift } from '@loafbook/core/cash/shifts';
import type { Shift } from '@loafbook/core/cash/tables';

import { fromNaira } from '../../support/testBakery';
import { pickIds, pickOutletId, type ActionContext, type Actions } from './action';

export function pickShift({ runtime, books }: ActionContext, status: Shift['status']) {
  return runtime.pickElement(books.findRows('shift', 'status', status));
}

/** Prefers an outlet where the member has an open shift. */
export function pickTill(context: ActionContext) {
  const { books, member } = context;
  const ownShift = books
    .findRows('shift', 'status', 'open')
    .find(({ userId }) => userId === member.userId);
  const outletId = member.outletId ?? ownShift?.outletId ?? pickOutletId(context);
  return { outletId, shiftId: findOpenShift(books, member.userId, outletId)?.id };
}

function buildCashCount(context: ActionContext, status: Shift['status']) {
  const shift = pickShift(context, status);
  if (!shift) return undefined;
  const difference = fromNaira(500) * context.runtime.pickInteger(-2, 1);
  return { shiftId: shift.id, countedCash: Math.max(0, calculateExpectedCash(shift) + difference) };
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
