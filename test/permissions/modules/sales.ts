import { LOAF_PRICE, type Actor, type BaseBakery } from '../baseBakery';
import { MANAGERS, SELLERS, type ModulePolicy } from '../policy';

const OTHER_OUTLET_RECEIPT_NUMBER = 'MARKER-0001';

function getSaleReaders(row: { outletId: string }, viewer: Actor) {
  return row.outletId === viewer.outletId ? SELLERS : MANAGERS;
}

function buildSale({ outletId, loafId }: BaseBakery) {
  const lines = [{ itemId: loafId, units: 1, unitPrice: LOAF_PRICE }];
  const payments = [{ method: 'cash' as const, amount: LOAF_PRICE }];
  return { outletId, mode: 'retail' as const, lines, payments };
}

export const salesPolicy: ModulePolicy = {
  rows: {
    sale: {
      roles: getSaleReaders,
      fields: `id outletId mode customerId tripId total receiptNumber cashTendered userId deviceId
        createdAt`,
    },
    saleLine: {
      roles: getSaleReaders,
      fields: 'id saleId outletId itemId qty unitPrice amount ordinal createdAt',
      restrictedFields: { 'unitCost cost': MANAGERS },
    },
    payment: {
      roles: getSaleReaders,
      fields: 'id saleId outletId customerId method amount createdAt',
    },
  },
  records: {
    'sale.make': { roles: [...MANAGERS, 'cashier'], buildData: buildSale },
    'sale.make (another outlet)': {
      roles: MANAGERS,
      buildData: (bakery) => ({
        ...buildSale(bakery),
        outletId: bakery.otherOutletId,
        receiptNumber: OTHER_OUTLET_RECEIPT_NUMBER,
      }),
    },
  },
  markers: {
    'a selling price': { value: LOAF_PRICE, roles: SELLERS },
    "another outlet's sale": { value: OTHER_OUTLET_RECEIPT_NUMBER, roles: MANAGERS },
  },
};
