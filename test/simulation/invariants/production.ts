import assert from 'node:assert/strict';

import { convertUnitsToQuantity } from '@loafbook/core/quantity';

import type { SimulatedBakery } from '../simulatedBakery';
import { sumByKey } from './sumByKey';

/** However many devices pack a run, its inputs leave stock once and its outputs enter once. */
export function checkMovementsMatchRuns({ stored: { books } }: SimulatedBakery) {
  const sumMovements = (type: string) =>
    sumByKey(books.findRows('movement', 'type', type).map(({ refId, qty }) => [refId, qty]));
  const inputsByRun = sumByKey(
    books
      .listRows('productionRun')
      .flatMap(({ id, inputs }) => inputs.map(({ qty }): [string, number] => [id, -qty]))
  );
  const outputsByRun = sumByKey(
    books
      .listRows('runOutput')
      .flatMap(({ runId, actual }) => (actual ? [[runId, convertUnitsToQuantity(actual)]] : []))
  );
  assert.deepEqual(sumMovements('production_use'), inputsByRun);
  assert.deepEqual(sumMovements('production_output'), outputsByRun);
}
