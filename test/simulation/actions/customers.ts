import { hasPermission } from '@loafbook/core/permissions';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';

import { fromNaira } from '../../support/testBakery';
import type { ActionContext, Actions } from './action';
import { pickTill } from './cash';

/** Often picks the whole amount, so that two devices together exceed it. */
function pickAmountDue({ runtime, books }: ActionContext, field: 'balance' | 'refundDue') {
  const customer = runtime.pickElement(books.listRows('customer').filter((row) => row[field] > 0));
  if (!customer) return undefined;
  const amount = runtime.pickBoolean(50)
    ? customer[field]
    : runtime.pickInteger(1, customer[field]);
  return { customerId: customer.id, amount };
}

function buildPayment(context: ActionContext, field: 'balance' | 'refundDue') {
  const amountDue = pickAmountDue(context, field);
  const method = context.runtime.random.pickone([...MONEY_METHODS]);
  return amountDue && { ...amountDue, ...pickTill(context), method };
}

export const customerActions = {
  'customer.save': {
    weight: 1,
    buildData({ runtime, books, member }) {
      const existing = runtime.pickBoolean(60)
        ? runtime.pickElement(books.listRows('customer'))
        : undefined;
      const customer = {
        customerId: existing?.id ?? runtime.createId(),
        name: runtime.random.word(),
      };
      if (!hasPermission(member, 'supervise')) return customer;
      return {
        ...customer,
        creditLimit: runtime.random.pickone([null, runtime.pickInteger(0, fromNaira(8000))]),
        openingBalance: runtime.pickInteger(0, fromNaira(3000)),
      };
    },
  },

  'customer.pay': { weight: 4, buildData: (context) => buildPayment(context, 'balance') },

  'customer.voidPayment': {
    weight: 4,
    buildData({ runtime, books }) {
      const entry = runtime.pickElement(books.findRows('customerEntry', 'kind', 'payment'));
      if (!entry) return undefined;
      const replacement = {
        customerId: entry.customerId,
        method: runtime.random.pickone([...MONEY_METHODS]),
        amount: runtime.pickInteger(1, 2 * entry.total),
      };
      return {
        entryId: entry.id,
        reason: 'Mistyped',
        ...(runtime.pickBoolean(60) && { replacement }),
      };
    },
  },

  'customer.refund': { weight: 6, buildData: (context) => buildPayment(context, 'refundDue') },

  'customer.writeOff': {
    weight: 2,
    buildData(context) {
      const debt = pickAmountDue(context, 'balance');
      return debt && { ...debt, reason: 'Moved away' };
    },
  },
} satisfies Partial<Actions>;
