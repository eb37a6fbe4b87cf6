import { randomUUID } from 'node:crypto';

import type { BaseBakery } from '../baseBakery';
import { MANAGERS, SELLERS, type ModulePolicy } from '../policy';
import { buildReturn, buildSale } from './sales';

const CUSTOMER_NAME = 'Marker customer';
const DEBT = 7_340_033;

function buildCustomer() {
  return { customerId: randomUUID(), name: CUSTOMER_NAME };
}

async function saveDebtor({ owner }: BaseBakery) {
  const customer = { ...buildCustomer(), openingBalance: DEBT };
  await owner.saveRecord('customer.save', customer);
  return customer.customerId;
}

async function buildRepayment(bakery: BaseBakery) {
  return {
    customerId: await saveDebtor(bakery),
    outletId: bakery.outletId,
    method: 'cash' as const,
    amount: DEBT,
  };
}

export const customersPolicy: ModulePolicy = {
  rows: {
    customer: {
      roles: SELLERS,
      fields: `id name phone creditLimit balance debts openingBalance refundDue purchaseCount
        purchaseTotal firstPurchaseAt lastPurchaseAt`,
    },
    customerEntry: {
      roles: SELLERS,
      fields: `id customerId kind total amount balanceAfter method note refId outletId userId
        createdAt sequence`,
      restrictedFields: { 'shiftId clearedDebts': MANAGERS },
    },
  },
  records: {
    'customer.save': { roles: SELLERS, buildData: buildCustomer },
    'customer.save (credit limit)': {
      roles: MANAGERS,
      buildData: () => ({ ...buildCustomer(), creditLimit: DEBT }),
    },
    'customer.save (opening balance)': {
      roles: MANAGERS,
      buildData: () => ({ ...buildCustomer(), openingBalance: DEBT }),
    },
    'customer.pay': { roles: SELLERS, buildData: buildRepayment },
    'customer.voidPayment': {
      roles: MANAGERS,
      async buildData(bakery) {
        const repayment = await buildRepayment(bakery);
        await bakery.owner.saveRecord('customer.pay', repayment);
        const { books } = await bakery.owner.pullAll();
        const entries = books.findRows('customerEntry', 'customerId', repayment.customerId);
        return { entryId: entries.find(({ kind }) => kind === 'payment')!.id, reason: 'Mistyped' };
      },
    },
    'customer.refund': {
      roles: SELLERS,
      async buildData(bakery) {
        const repayment = await buildRepayment(bakery);
        await bakery.owner.saveRecord(
          'customer.pay',
          { ...repayment, amount: 2 * DEBT },
          { offline: true }
        );
        return repayment;
      },
    },
    'customer.writeOff': {
      roles: MANAGERS,
      buildData: async (bakery) => ({
        customerId: await saveDebtor(bakery),
        amount: DEBT,
        reason: 'Moved away',
      }),
    },
    "sale.return (a customer's sale at another outlet)": {
      roles: SELLERS,
      async buildData(bakery) {
        const customerId = await saveDebtor(bakery);
        return buildReturn(bakery, {
          ...buildSale(bakery),
          outletId: bakery.otherOutletId,
          customerId,
        });
      },
    },
  },
  markers: {
    "a customer's name": { value: CUSTOMER_NAME, roles: SELLERS },
    "a customer's debt": { value: DEBT, roles: SELLERS },
  },
};
