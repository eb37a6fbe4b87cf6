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
  assert.deepEqual(
    sumByKey(bakery.stored.books.listRows('expense').map(({ id, amount }) => [id, amount])),
    sumByKey(listAppliedRecords(bakery, 'expense.add').map(({ id, data }) => [id, data.amount]))
  );
}
