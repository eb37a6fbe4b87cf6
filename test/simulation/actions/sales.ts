import { sumBy } from '@loafbook/core/arithmetic';

import { pickOutletId, type Actions } from './action';

export const salesActions = {
  'sale.make': {
    weight: 8,
    buildData(context) {
      const { runtime, books } = context;
      const products = runtime.pickSubset(books.findRows('item', 'category', 'finished'));
      const lines = products.map(({ id, retailPrice }) => ({
        itemId: id,
        units: runtime.pickInteger(1, 3),
        unitPrice: retailPrice ?? 0,
      }));
      const total = sumBy(lines, (line) => line.units * line.unitPrice);
      const cash = runtime.random.pickone([0, total, runtime.pickInteger(0, total)]);
      return {
        outletId: pickOutletId(context),
        mode: 'retail',
        lines,
        payments: [
          { method: 'cash', amount: cash },
          { method: runtime.random.pickone(['transfer', 'card']), amount: total - cash },
        ],
      };
    },
  },
} satisfies Partial<Actions>;
