import { sumBy } from '@loafbook/core/arithmetic';
import { calculateRefund, listReturnableProducts } from '@loafbook/core/sales/returnable';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';

import type { Runtime } from '../runtime';
import type { Actions } from './action';
import { pickTill } from './cash';
import { buildCollection } from './orders';

function splitPayment(runtime: Runtime, total: number, customerId?: string | null) {
  const cash = runtime.random.pickone([0, total, runtime.pickInteger(0, total)]);
  const otherMethod =
    customerId && runtime.pickBoolean(70)
      ? ('credit' as const)
      : runtime.random.pickone([...MONEY_METHODS]);
  return [
    { method: 'cash' as const, amount: cash },
    { method: otherMethod, amount: total - cash },
  ];
}

export const salesActions = {
  'sale.make': {
    weight: 12,
    buildData(context) {
      const { runtime, books } = context;
      const collection = runtime.pickBoolean(25) && buildCollection(context);
      if (collection) return collection;
      const customerId = runtime.pickBoolean(50)
        ? runtime.pickElement(books.listRows('customer'))?.id
        : null;
      const isWholesale = Boolean(customerId) && runtime.pickBoolean(30);
      const products = runtime.pickSubset(books.findRows('item', 'category', 'finished'));
      const lines = products.map(({ id, retailPrice, wholesalePrice }) => ({
        itemId: id,
        units: runtime.pickInteger(1, 3),
        unitPrice: (isWholesale ? wholesalePrice : null) ?? retailPrice ?? 0,
      }));
      const subtotal = sumBy(lines, (line) => line.units * line.unitPrice);
      const discount = runtime.pickBoolean(15)
        ? runtime.pickInteger(0, Math.floor(subtotal / 5))
        : 0;
      const till = pickTill(context);
      const counterMode = isWholesale ? 'wholesale' : 'retail';
      return {
        ...till,
        mode: 'tripId' in till ? 'van' : counterMode,
        customerId,
        lines,
        discount: discount > 0 ? { amount: discount, reason: 'Regular' } : null,
        payments: splitPayment(runtime, subtotal - discount, customerId),
      };
    },
  },

  'sale.return': {
    weight: 4,
    buildData(context) {
      const { runtime, books } = context;
      const sale = runtime.pickElement(books.listRows('sale'));
      const product = sale && runtime.pickElement(listReturnableProducts(books, sale.id));
      if (!product) return undefined;
      const units = runtime.pickInteger(1, product.soldUnits);
      return {
        ...pickTill(context),
        saleId: sale.id,
        lines: [{ itemId: product.itemId, units, stale: runtime.pickBoolean(30) }],
        refunds: splitPayment(runtime, calculateRefund(product, units), sale.customerId),
      };
    },
  },
} satisfies Partial<Actions>;
