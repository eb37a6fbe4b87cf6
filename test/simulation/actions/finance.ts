import { DEFAULT_TIME_ZONE, getLocalDay, toInstant } from '@loafbook/core/calendar';

import { fromNaira } from '../../support/testBakery';
import { pickOutletId, type Actions } from './action';
import { pickShift } from './cash';

export const financeActions = {
  'expense.add': {
    weight: 2,
    buildData(context) {
      const { runtime } = context;
      return {
        category: 'Diesel',
        amount: runtime.pickInteger(1, fromNaira(50_000)),
        date: getLocalDay(toInstant(runtime.scheduler.now()), DEFAULT_TIME_ZONE),
        outletId: runtime.random.pickone([null, pickOutletId(context)]),
        shiftId: pickShift(context, 'open')?.id,
      };
    },
  },
} satisfies Partial<Actions>;
