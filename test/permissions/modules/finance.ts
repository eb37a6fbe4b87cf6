import { DEFAULT_TIME_ZONE, getLocalDay, toInstant } from '@loafbook/core/calendar';

import { ALL_DAYS } from '../../support/stockedBakery';
import type { BaseBakery } from '../baseBakery';
import { COUNTER_STAFF, MANAGERS, STORE_STAFF, type ModulePolicy } from '../policy';
import { getOwnRowReaders, openShift } from './cash';

const EXPENSE_AMOUNT = 3_517_919;
const roles = MANAGERS;

function buildExpense({ server }: BaseBakery) {
  const date = getLocalDay(toInstant(server.clock.now()), DEFAULT_TIME_ZONE);
  return { category: 'Diesel', amount: EXPENSE_AMOUNT, date };
}

export const financePolicy: ModulePolicy = {
  rows: {
    expense: {
      roles: (row, viewer) => (row.shiftId ? getOwnRowReaders(row, viewer) : roles),
      fields: 'id category amount date note outletId shiftId reversesId userId createdAt',
    },
    loss: {
      roles,
      fields: 'id kind cause amount outletId itemId qty refId source userId createdAt',
    },
    dailyTotal: {
      roles,
      fields: `id day outletId sales returns cogs cash transfer card credit cashIn expenses purchases
        depositsUsed yieldLoss wasteLoss issuedLoss shortageLoss countLoss cashLoss badDebtLoss`,
    },
    hourlyTotal: { roles, fields: 'id day outletId hour count revenue' },
    productTotal: { roles, fields: 'id day outletId itemId units orderedUnits revenue cogs' },
    sellerTotal: { roles, fields: 'id day outletId userId mode count revenue' },
    lossTotal: { roles, fields: 'id day outletId userId cause amount' },
    expenseTotal: { roles, fields: 'id day outletId category amount' },
    debtTotal: { roles, fields: 'id day outletId entryKind amount' },
    supplierTotal: { roles, fields: 'id day outletId supplier amount' },
    stockTotal: {
      roles: (row) => (row.isProduct ? MANAGERS : STORE_STAFF),
      fields: 'id day outletId itemId isProduct netQty usedQty netDispatchedQty',
    },
  },
  records: {
    'expense.add': { roles, buildData: buildExpense },
    'expense.add (from a shift)': {
      roles: COUNTER_STAFF,
      buildData: async (bakery, author) => ({
        ...buildExpense(bakery),
        amount: 30_000,
        shiftId: await openShift(bakery, author),
      }),
    },
    'expense.void': {
      roles,
      async buildData(bakery) {
        const expense = bakery.owner.createRecord('expense.add', buildExpense(bakery));
        await bakery.owner.saveRecords([expense]);
        return { expenseId: expense.id, replacement: buildExpense(bakery) };
      },
    },
  },
  routes: {
    'GET /reports/totals': {
      roles,
      sendRequest: ({ client }) =>
        client.get('/reports/totals', {
          ...ALL_DAYS,
          kind: 'expenseTotal',
          groupFields: 'category',
        }),
    },
    'GET /reports/profit': {
      roles,
      sendRequest: ({ client }) => client.get('/reports/profit', ALL_DAYS),
    },
    'GET /reports/sales': {
      roles,
      sendRequest: ({ client }) => client.get('/reports/sales', ALL_DAYS),
    },
  },
  markers: { 'an expense': { value: EXPENSE_AMOUNT, roles } },
};
