import { addDays } from '@loafbook/core/calendar';
import { WEEKDAYS } from '@loafbook/core/orders/schedule';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';

import { fromNaira } from '../../support/testBakery';
import type { Runtime } from '../runtime';
import type { ActionContext, Actions } from './action';
import { pickTill } from './cash';

const FIRST_DUE_DAY = '2030-01-07';

/** Picks among few days, so that two devices often choose the same one. */
function pickDay(runtime: Runtime) {
  return addDays(FIRST_DUE_DAY, runtime.pickInteger(0, 2));
}

function pickOrder({ runtime, books }: ActionContext) {
  return runtime.pickElement(books.listRows('customerOrder').filter((order) => !order.settledAt));
}

function buildPayment(runtime: Runtime, amount = runtime.pickInteger(1, fromNaira(200))) {
  return { method: runtime.random.pickone([...MONEY_METHODS]), amount };
}

function buildDeposit(context: ActionContext) {
  const order = pickOrder(context);
  return (
    order && { ...pickTill(context), orderId: order.id, deposit: buildPayment(context.runtime) }
  );
}

function buildTerms({ runtime, books }: ActionContext) {
  const products = runtime.pickSubset(books.findRows('item', 'category', 'finished'));
  return {
    lines: products.map(({ id, retailPrice }) => ({
      itemId: id,
      units: runtime.pickInteger(1, 3),
      unitPrice: Math.max(0, (retailPrice ?? 0) + fromNaira(runtime.pickInteger(-10, 100))),
    })),
    dueDay: FIRST_DUE_DAY,
    weekdays: runtime.pickBoolean(40) ? [...WEEKDAYS] : [],
  };
}

export function buildCollection(context: ActionContext) {
  const order = pickOrder(context);
  if (!order) return undefined;
  const { id: orderId, mode, customerId, lines } = order;
  const total = calculateSaleTotal(lines);
  const depositUsed = Math.min(total, order.depositHeld);
  return {
    ...pickTill(context),
    mode,
    customerId,
    lines,
    collection: { orderId, day: pickDay(context.runtime), depositUsed },
    payments: [buildPayment(context.runtime, total - depositUsed)],
  };
}

export const orderActions = {
  'order.place': {
    weight: 3,
    buildData(context) {
      const { runtime, books } = context;
      const customer = runtime.pickElement(books.listRows('customer'));
      const deposit = runtime.pickBoolean(70) ? buildPayment(runtime) : null;
      return (
        customer && {
          ...pickTill(context),
          ...buildTerms(context),
          customerId: customer.id,
          deposit,
        }
      );
    },
  },

  'order.update': {
    weight: 1,
    buildData(context) {
      const order = pickOrder(context);
      return order && { orderId: order.id, ...buildTerms(context) };
    },
  },

  'order.deposit': { weight: 1, buildData: buildDeposit },

  'order.refund': { weight: 3, buildData: buildDeposit },

  'order.cancel': {
    weight: 2,
    buildData(context) {
      const { runtime } = context;
      const order = pickOrder(context);
      if (!order) return undefined;
      const { id: orderId, depositHeld } = order;
      const keptAmount = runtime.random.pickone([
        0,
        depositHeld,
        runtime.pickInteger(0, depositHeld),
      ]);
      const refund =
        keptAmount < depositHeld ? buildPayment(runtime, depositHeld - keptAmount) : null;
      return { ...pickTill(context), orderId, refund, keptAmount };
    },
  },

  'order.pause': {
    weight: 1,
    buildData(context) {
      const order = pickOrder(context);
      return order && { orderId: order.id, isPaused: !order.isPaused };
    },
  },

  'order.skip': {
    weight: 1,
    buildData(context) {
      const order = pickOrder(context);
      const day = pickDay(context.runtime);
      return order && { orderId: order.id, day, isSkipped: !order.skippedDays.includes(day) };
    },
  },
} satisfies Partial<Actions>;
