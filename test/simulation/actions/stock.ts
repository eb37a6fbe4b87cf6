import { MINUTE_MS } from '@loafbook/core/calendar';
import { isProduct } from '@loafbook/core/stock/tables';
import { isReversible } from '@loafbook/core/stock/undoMovements';

import { fromBags, fromNaira, fromUnits } from '../../support/testBakery';
import type { Runtime } from '../runtime';
import { pickIds, pickOutletId, type ActionContext, type Actions } from './action';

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

function pickItem({ runtime, books }: ActionContext) {
  const item = runtime.pickElement(books.listRows('item'));
  return item && { itemId: item.id };
}

function buildMovement(context: ActionContext, purchaseUnitCounts = [1, 3, 8]) {
  const { runtime, books } = context;
  const item = runtime.pickElement(books.listRows('item'));
  if (!item) return undefined;
  const qty = item.factor * runtime.random.pickone(purchaseUnitCounts);
  return { outletId: pickOutletId(context), itemId: item.id, qty, reason: 'Mould' };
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
        settlesShortfall: runtime.pickBoolean(50),
      }));
      return { outletId: pickOutletId(context), lines };
    },
  },

  'item.remove': { weight: 1, buildData: pickItem },
  'item.restore': { weight: 2, buildData: pickItem },
  'stock.issue': { weight: 2, buildData: buildMovement },
  'stock.waste': { weight: 2, buildData: buildMovement },
  'stock.adjust': { weight: 3, buildData: (context) => buildMovement(context, [-8, -3, -1, 2]) },

  'stock.count': {
    weight: 4,
    buildData(context) {
      const { runtime, books } = context;
      const lines = runtime.pickSubset(books.listRows('item')).map((item) => ({
        itemId: item.id,
        countedQty: item.factor * runtime.pickInteger(0, 12),
        ageMs: runtime.pickInteger(0, MINUTE_MS),
      }));
      return { outletId: pickOutletId(context), lines };
    },
  },

  'stock.decide': {
    weight: 20,
    buildData({ runtime, books }) {
      const requestIds = pickIds(runtime, books.findRows('adjustmentRequest', 'status', 'pending'));
      return (
        requestIds && { requestIds, status: runtime.pickBoolean(75) ? 'approved' : 'declined' }
      );
    },
  },

  'stock.undo': {
    weight: 2,
    buildData({ runtime, books }) {
      const movement = runtime.pickElement(books.listRows('movement').filter(isReversible));
      return movement && { movementIds: [movement.id] };
    },
  },

  'stock.correct': {
    weight: 2,
    buildData({ runtime, books }) {
      const receipts = books.findRows('movement', 'type', 'receive').filter(isReversible);
      const receipt = runtime.pickElement(receipts);
      if (!receipt) return undefined;
      const qty = Math.ceil((receipt.qty * runtime.pickInteger(1, 3)) / 2);
      return { movementId: receipt.id, qty, costPerPurchaseUnit: pickPrice(runtime) };
    },
  },
} satisfies Partial<Actions>;
