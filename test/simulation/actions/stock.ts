import { isProduct } from '@loafbook/core/stock/tables';

import { fromBags, fromNaira, fromUnits } from '../../support/testBakery';
import type { Runtime } from '../runtime';
import { pickOutletId, type Actions } from './action';

function pickPrice(runtime: Runtime) {
  return runtime.pickInteger(fromNaira(100), fromNaira(2000));
}

export function buildNewMaterial({ createId, random }: Runtime) {
  const units = { recipeUnit: 'g', purchaseUnit: 'bag', factor: fromBags(1) } as const;
  return { itemId: createId(), name: random.word(), category: 'raw' as const, ...units };
}

export function buildNewProduct(runtime: Runtime) {
  const { createId, random } = runtime;
  const units = { recipeUnit: 'piece', purchaseUnit: 'piece', factor: fromUnits(1) } as const;
  const retailPrice = pickPrice(runtime);
  return {
    itemId: createId(),
    name: random.word(),
    category: 'finished' as const,
    retailPrice,
    ...units,
  };
}

export const stockActions = {
  'item.save': {
    weight: 4,
    buildData({ runtime, books }) {
      const item = runtime.pickElement(books.listRows('item'));
      if (!item || runtime.pickBoolean(30)) {
        return runtime.random.pickone([buildNewMaterial, buildNewProduct])(runtime);
      }
      const itemId = item.id;
      if (isProduct(item)) return { itemId, retailPrice: pickPrice(runtime) };
      return runtime.random.pickone([
        { itemId, costPerPurchaseUnit: pickPrice(runtime) },
        { itemId, factor: runtime.pickInteger(fromBags(0.5), fromBags(1)) },
        { itemId, reorderLevel: runtime.pickInteger(0, fromBags(10)) },
      ]);
    },
  },

  'stock.receive': {
    weight: 4,
    buildData(context) {
      const { runtime, books } = context;
      const lines = runtime.pickSubset(books.listRows('item')).map((item) => ({
        itemId: item.id,
        qty: item.factor * runtime.pickInteger(1, 8),
        costPerPurchaseUnit: pickPrice(runtime),
      }));
      return { outletId: pickOutletId(context), lines };
    },
  },

  'stock.adjust': {
    weight: 3,
    buildData(context) {
      const { runtime, books } = context;
      const item = runtime.pickElement(books.listRows('item'));
      if (!item) return undefined;
      const qty = item.factor * runtime.random.pickone([-8, -3, -1, 2]);
      return { outletId: pickOutletId(context), itemId: item.id, qty, reason: 'Recount' };
    },
  },
} satisfies Partial<Actions>;
