import assert from 'node:assert/strict';

import { convertUnitsToQuantity } from '@loafbook/core/quantity';

import type { SimulatedBakery } from '../simulatedBakery';
import { sumByKey } from './sumByKey';

/** However many devices pack or cancel a run, its inputs and outputs move once. */
export function checkMovementsMatchRuns({ stored: { books } }: SimulatedBakery) {
  const sumMovements = (type: string) =>
    sumByKey(books.findRows('movement', 'type', type).map(({ refId, qty }) => [refId, qty]));
  const inputsByRun = sumByKey(
    books
      .listRows('productionRun')
      .flatMap(({ id, inputs, stage, packedAt }) =>
        inputs.map(({ qty }): [string, number] => [
          id,
          stage === 'cancelled' && !packedAt ? 0 : -qty,
        ])
      )
  );
  const outputsByRun = sumByKey(
    books
      .listRows('runOutput')
      .flatMap(({ runId, actual }) => (actual ? [[runId, convertUnitsToQuantity(actual)]] : []))
  );
  assert.deepEqual(sumMovements('production_use'), inputsByRun);
  // The movements of a run that was corrected to no units sum to zero.
  const nonZeroOutputs = Object.entries(sumMovements('production_output')).filter(
    ([, qty]) => qty !== 0
  );
  assert.deepEqual(Object.fromEntries(nonZeroOutputs), outputsByRun);
}

/** A run's cost ends as products or losses, unless a cancel in Mixing returned its ingredients. */
export function checkRunCostsAddUp({ stored: { books } }: SimulatedBakery) {
  const returnedRunIds = books
    .listRows('reviewFlag')
    .flatMap(({ reason }) =>
      reason.code === 'run_cancelled' && reason.stage === 'mixing' ? [reason.runId] : []
    );
  const productMovements = books
    .listRows('movement')
    .filter(
      ({ type, cause, isProduct }) =>
        type === 'production_output' || (isProduct && cause === 'cancelled_run')
    );
  const losses = books.listRows('loss').filter(({ kind }) => kind === 'yield' || kind === 'waste');
  const totals = sumByKey([
    ...productMovements.map(({ refId, value }): [string, number] => [refId, value ?? 0]),
    ...losses.map(({ refId, amount }): [string, number] => [refId, amount]),
  ]);
  for (const { id, stage, packedAt, costTotal } of books.listRows('productionRun')) {
    const isConsumed = packedAt !== null || (stage === 'cancelled' && !returnedRunIds.includes(id));
    assert.equal(
      totals[id] ?? 0,
      isConsumed ? (costTotal ?? 0) : 0,
      `Outputs and losses of run ${id}`
    );
  }
}
