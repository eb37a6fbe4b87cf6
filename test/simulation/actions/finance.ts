import { DEFAULT_TIME_ZONE, getLocalDay, toInstant } from '@loafbook/core/calendar';

import { fromNaira } from '../../support/testBakery';
import { pickOutletId, type ActionContext, type Actions } from './action';
import { pickShift } from './cash';

function buildExpense(context: ActionContext) {
  const { runtime } = context;
  return {
    category: runtime.random.pickone(['Diesel', 'Wages']),
    amount: runtime.pickInteger(1, fromNaira(50_000)),
    date: getLocalDay(toInstant(runtime.scheduler.now()), DEFAULT_TIME_ZONE),
    outletId: runtime.random.pickone([null, pickOutletId(context)]),
  };
}

export const financeActions = {
  'expense.add': {
    weight: 2,
    buildData: (context) => ({ ...buildExpense(context), shiftId: pickShift(context, 'open')?.id }),
  },
  'expense.void': {
    weight: 8,
    buildData(context) {
      const { random } = context.runtime;
      const expenses = context.books.listRows('expense');
      if (expenses.length === 0) return undefined;
      return {
        expenseId: random.pickone(expenses).id,
        replacement: random.pickone([undefined, buildExpense(context)]),
      };
    },
  },
} satisfies Partial<Actions>;
