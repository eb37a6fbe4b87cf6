import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { listRunsInProgress } from './stages';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

test('a run cannot skip a stage', () => {
  const advance = { runId: bakery.startRun(), to: 'packaging' };
  expect(bakery.getRefusal('run.advance', advance, { isLate: true })?.code).toBe('wrong_stage');
});

test('a run must be packed before it is ready', () => {
  const advance = { runId: bakery.startRunAtPackaging(), to: 'ready' };
  expect(bakery.getRefusal('run.advance', advance)?.code).toBe('run_not_packed');
});

test('a ready run is no longer in progress', () => {
  const runId = bakery.startRunAtPackaging();
  bakery.packRun(runId, 50, 20);
  bakery.submitRecord('run.advance', { runId, to: 'ready' });
  expect(listRunsInProgress(bakery.books)).toEqual([]);
});

test('a late move to an earlier stage leaves the run where it is', () => {
  const runId = bakery.startRunAtPackaging();
  bakery.submitRecord('run.advance', { runId, to: 'baking' }, { isLate: true });
  expect(bakery.getRow('productionRun', runId).stage).toBe('packaging');
});
