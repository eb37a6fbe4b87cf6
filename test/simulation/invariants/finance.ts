import assert from 'node:assert/strict';

import { rebuildCaches } from '@loafbook/server/reports/rebuildCaches';

import type { SimulatedBakery } from '../simulatedBakery';
import { listAppliedRecords } from './appliedRecords';
import { sumByKey } from './sumByKey';

export async function checkTotalsMatchLedger({ id, server, runtime }: SimulatedBakery) {
  const differences = rebuildCaches(server.services, id);
  // Correcting a difference is a transaction, which takes virtual time.
  await runtime.scheduler.advanceTime(1000);
  assert.deepEqual(await differences, []);
}

export function checkExpensesMatchRecords(bakery: SimulatedBakery) {
  const expectedAmounts = new Map<string, number>(
    listAppliedRecords(bakery, 'expense.add').map(({ id, data }) => [id, data.amount])
  );
  const corrections = listAppliedRecords(bakery, 'expense.void');
  for (const { id, data } of corrections) {
    if (data.replacement) expectedAmounts.set(id, data.replacement.amount);
  }
  for (const { data } of corrections) expectedAmounts.set(data.expenseId, 0);
  const expenses = bakery.stored.books.listRows('expense');
  assert.deepEqual(
    sumByKey(expenses.map(({ id, reversesId, amount }) => [reversesId ?? id, amount])),
    sumByKey([...expectedAmounts])
  );
}
