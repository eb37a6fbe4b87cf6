import type { Role } from '@loafbook/core/permissions';

import { fromBags, fromUnits } from '../../support/testBakery';
import { FLOUR_COST, FLOUR_NAME, LOAF_COST } from '../baseBakery';
import { ALL_ROLES, MANAGERS, OWNER, SELLERS, STORE_STAFF, type ModulePolicy } from '../policy';

const SUPPLIER_NAME = 'Marker mills';
const INGREDIENT_READERS: Role[] = [...STORE_STAFF, 'production'];

function getCostReaders(isProduct: boolean) {
  return isProduct ? MANAGERS : STORE_STAFF;
}

export const stockPolicy: ModulePolicy = {
  rows: {
    item: {
      roles: (row) => (row.category === 'finished' ? ALL_ROLES : INGREDIENT_READERS),
      fields: 'id name category recipeUnit purchaseUnit factor reorderLevel photoUrl archived',
      restrictedFields: {
        'retailPrice wholesalePrice': SELLERS,
        'unitCost costPerPurchaseUnit costSource costEffectiveAt': (row) =>
          getCostReaders(row.category === 'finished'),
      },
    },
    costVersion: {
      roles: (row) => getCostReaders(row.isProduct),
      fields: 'id itemId isProduct unitCost source effectiveAt sequence userId',
    },
    stockLevel: {
      roles: (row, viewer) =>
        row.isProduct && row.outletId === viewer.outletId ? ALL_ROLES : INGREDIENT_READERS,
      fields: 'id itemId outletId isProduct qty',
    },
    movement: {
      roles: (row) => (row.type === 'production_output' ? MANAGERS : STORE_STAFF),
      fields: `id itemId outletId isProduct type cause qty balanceAfter refId reason supplier userId
        createdAt sequence ordinal`,
      restrictedFields: {
        'unitCost value': (row, viewer) =>
          row.type === 'receive' && row.userId === viewer.userId
            ? ALL_ROLES
            : getCostReaders(row.isProduct),
      },
    },
    adjustmentRequest: {
      roles: STORE_STAFF,
      fields: 'id itemId outletId qty reason status userId createdAt decidedBy decidedAt',
    },
  },
  records: {
    'item.save': {
      roles: STORE_STAFF,
      buildData: ({ flourId }) => ({ itemId: flourId, reorderLevel: fromBags(3) }),
    },
    'item.save (selling price)': {
      roles: OWNER,
      async buildData({ owner, loafId: itemId }) {
        await owner.saveRecord('item.save', { itemId, wholesalePrice: null });
        return { itemId, wholesalePrice: 85_000 };
      },
    },
    'stock.receive': {
      roles: STORE_STAFF,
      buildData: ({ outletId, flourId, loafId }) => ({
        outletId,
        supplier: SUPPLIER_NAME,
        lines: [
          { itemId: flourId, qty: fromBags(2), costPerPurchaseUnit: FLOUR_COST },
          { itemId: loafId, qty: fromUnits(10), costPerPurchaseUnit: 55_000 },
        ],
      }),
    },
    'stock.adjust': {
      roles: STORE_STAFF,
      buildData: ({ outletId, loafId }) => ({
        outletId,
        itemId: loafId,
        qty: fromUnits(-1),
        reason: 'Mould',
      }),
    },
  },
  routes: {
    'GET /reports/stock': {
      roles: MANAGERS,
      sendRequest: ({ client }) => client.get('/reports/stock'),
    },
  },
  markers: {
    'an ingredient': { value: FLOUR_NAME, roles: INGREDIENT_READERS },
    'a supplier': { value: SUPPLIER_NAME, roles: STORE_STAFF },
    'a purchase cost': { value: FLOUR_COST, roles: STORE_STAFF },
    'a product cost': { value: LOAF_COST, roles: MANAGERS },
  },
};
