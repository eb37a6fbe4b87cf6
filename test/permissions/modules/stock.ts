import type { Role } from '@loafbook/core/permissions';
import { getMovementId } from '@loafbook/core/stock/movements';

import { fromBags, fromUnits } from '../../support/testBakery';
import { FLOUR_COST, FLOUR_NAME, LOAF_COST, type Actor, type BaseBakery } from '../baseBakery';
import { ALL_ROLES, MANAGERS, OWNER, SELLERS, STORE_STAFF, type ModulePolicy } from '../policy';

const SUPPLIER_NAME = 'Marker mills';
const INGREDIENT_READERS: Role[] = [...STORE_STAFF, 'production'];

function getCostReaders(isProduct: boolean) {
  return isProduct ? MANAGERS : STORE_STAFF;
}

function buildWithdrawal({ outletId, loafId }: BaseBakery) {
  return { outletId, itemId: loafId, qty: fromUnits(1), reason: 'Mould' };
}

async function buildUndo(bakery: BaseBakery, author: Actor) {
  const { client } = STORE_STAFF.includes(author.role) ? author : bakery.actors.owner;
  const recordId = await client.saveRecord('stock.waste', buildWithdrawal(bakery));
  const { books } = await client.pullAll();
  return { movementIds: books.findRows('movement', 'refId', recordId).map(({ id }) => id) };
}

async function buildCorrection({ actors, outletId, flourId }: BaseBakery, author: Actor) {
  const { client } = STORE_STAFF.includes(author.role) ? author : actors.owner;
  const lines = [{ itemId: flourId, qty: fromBags(1), costPerPurchaseUnit: FLOUR_COST + 1 }];
  const recordId = await client.saveRecord('stock.receive', { outletId, lines });
  return { movementId: getMovementId(recordId, '0'), costPerPurchaseUnit: FLOUR_COST };
}

export const stockPolicy: ModulePolicy = {
  rows: {
    item: {
      roles: (row) => (row.category === 'finished' ? ALL_ROLES : INGREDIENT_READERS),
      fields: 'id name category recipeUnit purchaseUnit factor reorderLevel photoUrl archived',
      restrictedFields: {
        'retailPrice wholesalePrice': SELLERS,
        lastSupplier: STORE_STAFF,
        'unitCost costPerPurchaseUnit costSource costEffectiveAt': (row) =>
          getCostReaders(row.category === 'finished'),
      },
    },
    costVersion: {
      roles: (row) => getCostReaders(row.isProduct),
      fields: 'id itemId isProduct unitCost source voidsId effectiveAt sequence userId',
    },
    stockLevel: {
      roles: (row, viewer) =>
        row.isProduct && row.outletId === viewer.outletId ? ALL_ROLES : INGREDIENT_READERS,
      fields: 'id itemId outletId isProduct qty shortfallQty netDispatchedQty lastMovedAt',
    },
    movement: {
      roles: (row) => (row.type === 'production_output' ? MANAGERS : STORE_STAFF),
      fields: `id itemId outletId isProduct type cause qty balanceAfter refId reason supplier userId
        takenBy reversesId createdAt utcDate sequence ordinal`,
      restrictedFields: {
        'unitCost value': (row, viewer) =>
          row.type === 'receive' && row.userId === viewer.userId
            ? ALL_ROLES
            : getCostReaders(row.isProduct),
      },
    },
    adjustmentRequest: {
      roles: STORE_STAFF,
      fields:
        'id itemId outletId recordId qty countedQty reason status userId createdAt decidedBy decidedAt',
    },
    lastCount: { roles: STORE_STAFF, fields: 'id countedAt' },
    supplier: { roles: STORE_STAFF, fields: 'id name' },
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
    'item.remove': { roles: MANAGERS, buildData: ({ flourId }) => ({ itemId: flourId }) },
    'item.restore': { roles: MANAGERS, buildData: ({ flourId }) => ({ itemId: flourId }) },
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
    'stock.issue': { roles: STORE_STAFF, buildData: buildWithdrawal },
    'stock.waste': { roles: STORE_STAFF, buildData: buildWithdrawal },
    'stock.undo': { roles: STORE_STAFF, buildData: buildUndo },
    "stock.undo (the Owner's movement)": {
      roles: MANAGERS,
      buildData: (bakery) => buildUndo(bakery, bakery.actors.owner),
    },
    'stock.correct': { roles: STORE_STAFF, buildData: buildCorrection },
    "stock.correct (the Owner's receipt)": {
      roles: MANAGERS,
      buildData: (bakery) => buildCorrection(bakery, bakery.actors.owner),
    },
    'stock.count': {
      roles: STORE_STAFF,
      buildData: ({ outletId, flourId }) => ({
        outletId,
        lines: [{ itemId: flourId, countedQty: fromBags(100) }],
      }),
    },
    'stock.decide': {
      roles: MANAGERS,
      async buildData(bakery) {
        const { client } = bakery.actors.storekeeper;
        const requestId = await client.saveRecord('stock.adjust', buildWithdrawal(bakery));
        return { requestIds: [requestId], status: 'approved' };
      },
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
