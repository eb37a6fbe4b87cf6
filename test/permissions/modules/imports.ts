import { randomUUID } from 'node:crypto';

import type { ItemCategory } from '@loafbook/core/stock/tables';

import type { BaseBakery } from '../baseBakery';
import { MANAGERS, OWNER, SELLERS, STORE_STAFF, type ModulePolicy } from '../policy';

function createItemImport(category: ItemCategory, fields: object) {
  const units = { recipeUnit: 'piece', purchaseUnit: 'piece', factor: 1000 } as const;
  return ({ outletId }: BaseBakery) => ({
    outletId,
    lines: [{ itemId: randomUUID(), name: 'Imported item', category, ...units, ...fields }],
  });
}

function createCustomerImport(fields: object) {
  return () => ({ lines: [{ customerId: randomUUID(), name: 'Imported customer', ...fields }] });
}

export const importsPolicy: ModulePolicy = {
  records: {
    'item.import': { roles: STORE_STAFF, buildData: createItemImport('raw', { openingQty: 1000 }) },
    'item.import (stock of a product)': {
      roles: MANAGERS,
      buildData: createItemImport('finished', { openingQty: 1000 }),
    },
    'item.import (price)': {
      roles: OWNER,
      buildData: createItemImport('finished', { retailPrice: 100 }),
    },
    'customer.import': { roles: SELLERS, buildData: createCustomerImport({}) },
    'customer.import (credit limit)': {
      roles: MANAGERS,
      buildData: createCustomerImport({ creditLimit: 100 }),
    },
    'customer.import (opening balance)': {
      roles: MANAGERS,
      buildData: createCustomerImport({ openingBalance: 100 }),
    },
  },
};
