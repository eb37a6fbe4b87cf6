import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { listEntries } from '../history/entries';
import {
  buildYieldReport,
  listLowYieldInsights,
  listRunYields,
  mergeYieldReports,
} from './yieldReport';

function createHistory() {
  const bakery = new DoughBakery();
  bakery.packRun(bakery.startRunAtPackaging(), 50, 20);
  const redRunId = bakery.startRunAtPackaging();
  bakery.packRun(redRunId, 30, 20);
  return {
    redRunId,
    entries: listEntries(bakery.books, { kind: 'productionRun', equalities: [] }),
  };
}

test('the report sums units by recipe and by person', () => {
  const groups = [{ runCount: 2, expected: 140, actual: 120, status: 'amber' }];
  expect(buildYieldReport(listRunYields(createHistory().entries))).toMatchObject({
    byRecipe: groups,
    byPerson: groups,
  });
});

test('only a red run is an insight', () => {
  const { entries, redRunId } = createHistory();
  expect(listLowYieldInsights(entries)).toMatchObject([{ runId: redRunId }]);
});

test('unpacked and cancelled runs have no yield', () => {
  const bakery = new DoughBakery();
  bakery.startRun();
  const runId = bakery.startRunAtPackaging();
  bakery.packRun(runId, 50, 20);
  bakery.submitRecord('run.cancel', { runId, reason: 'Burnt' });
  expect(
    listRunYields(listEntries(bakery.books, { kind: 'productionRun', equalities: [] }))
  ).toEqual([]);
});

test('reports of separate runs merge into the report of all of them', () => {
  const yields = listRunYields(createHistory().entries);
  expect(mergeYieldReports(yields.map((run) => buildYieldReport([run])))).toEqual(
    buildYieldReport(yields)
  );
});
