import { hasPermission } from '@loafbook/core/permissions';

import { fromBags, fromNaira } from '../../support/testBakery';
import type { Actions } from './action';
import { buildNewMaterial } from './stock';

export const importActions = {
  'item.import': {
    weight: 1,
    buildData({ runtime, books }) {
      const outlet = runtime.pickElement(books.listRows('outlet'));
      const existingLines = runtime
        .pickSubset(books.findRows('item', 'category', 'raw'))
        .map((item) => ({ itemId: item.id, openingQty: item.factor }));
      const newLine = {
        ...buildNewMaterial(runtime),
        costPerPurchaseUnit: runtime.pickInteger(1, fromNaira(60_000)),
        openingQty: fromBags(runtime.pickInteger(1, 5)),
      };
      return outlet && { outletId: outlet.id, lines: [newLine, ...existingLines] };
    },
  },

  'customer.import': {
    weight: 1,
    buildData: ({ runtime, member }) => ({
      lines: Array.from({ length: 2 }, () => ({
        customerId: runtime.createId(),
        name: runtime.random.word(),
        openingBalance: hasPermission(member, 'supervise')
          ? runtime.pickInteger(0, fromNaira(3000))
          : 0,
      })),
    }),
  },
} satisfies Partial<Actions>;
