import type { RecordData } from '@loafbook/core/records/registry';
import { getPaymentId } from '@loafbook/core/sales/payments';
import type { Sale } from '@loafbook/core/sales/tables';

import { LOAF_PRICE, type Actor, type BaseBakery } from '../baseBakery';
import { COUNTER_STAFF, MANAGERS, SELLERS, type ModulePolicy } from '../policy';

const OTHER_OUTLET_RECEIPT_NUMBER = 'MARKER-0001';

function getSaleReaders(row: Pick<Sale, 'outletId' | 'customerId' | 'userId'>, viewer: Actor) {
  if (row.customerId || row.userId === viewer.userId) return SELLERS;
  return row.outletId === viewer.outletId ? COUNTER_STAFF : MANAGERS;
}

export function buildSale({ outletId, loafId }: BaseBakery) {
  const lines = [{ itemId: loafId, units: 1, unitPrice: LOAF_PRICE }];
  const payments = [{ method: 'cash' as const, amount: LOAF_PRICE }];
  return { outletId, mode: 'retail' as const, lines, payments };
}

/** Saves `sale`, and builds a return of all of it. */
export async function buildReturn({ owner, outletId }: BaseBakery, sale: RecordData<'sale.make'>) {
  const saleId = await owner.saveRecord('sale.make', sale);
  return { outletId, saleId, lines: sale.lines, refunds: sale.payments };
}

export const salesPolicy: ModulePolicy = {
  rows: {
    sale: {
      roles: getSaleReaders,
      fields: `id outletId mode customerId total receiptNumber cashTendered userId deviceId
        originalSaleId orderId depositUsed discount receiptCounter balanceAfter createdAt`,
      restrictedFields: {
        shiftId: MANAGERS,
        tripId: (row, viewer) => (!row.tripId || row.userId === viewer.userId ? SELLERS : MANAGERS),
      },
    },
    saleLine: {
      roles: getSaleReaders,
      fields: `id saleId outletId customerId userId itemId qty orderedUnits unitPrice amount ordinal
        createdAt`,
      restrictedFields: { 'unitCost cost': MANAGERS },
    },
    payment: {
      roles: getSaleReaders,
      fields: 'id saleId outletId customerId userId purpose method amount reference createdAt',
    },
    returnedSale: { roles: MANAGERS, fields: 'id lastReturnAt' },
  },
  records: {
    'sale.make': { roles: COUNTER_STAFF, buildData: buildSale },
    'sale.make (another outlet)': {
      roles: MANAGERS,
      buildData: (bakery) => ({
        ...buildSale(bakery),
        outletId: bakery.otherOutletId,
        receiptNumber: OTHER_OUTLET_RECEIPT_NUMBER,
      }),
    },
    'payment.changeMethod': {
      roles: MANAGERS,
      async buildData(bakery) {
        const saleId = await bakery.owner.saveRecord('sale.make', buildSale(bakery));
        const paymentId = getPaymentId(saleId, 'sale', 0);
        return { saleId, paymentId, method: 'transfer', reason: 'Wrong button' };
      },
    },
    'sale.return': {
      roles: COUNTER_STAFF,
      buildData: (bakery) => buildReturn(bakery, buildSale(bakery)),
    },
    "sale.return (another outlet's sale)": {
      roles: MANAGERS,
      buildData: (bakery) =>
        buildReturn(bakery, { ...buildSale(bakery), outletId: bakery.otherOutletId }),
    },
  },
  markers: {
    'a selling price': { value: LOAF_PRICE, roles: SELLERS },
    "another outlet's sale": { value: OTHER_OUTLET_RECEIPT_NUMBER, roles: MANAGERS },
  },
};
