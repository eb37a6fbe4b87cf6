import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { HOUR_MS, toInstant } from '../calendar';
import { listBoardRuns } from './stages';
import type { BoardStage } from './tables';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

function listRunIds(stage: BoardStage, elapsedHours: number) {
  const now = toInstant(Date.parse(bakery.advanceClock()) + elapsedHours * HOUR_MS);
  return listBoardRuns(bakery.books, stage, now).map((run) => run.id);
}

function finishRun() {
  const runId = bakery.startRunAtPackaging();
  bakery.packRun(runId, 50, 20);
  bakery.submitRecord('run.advance', { runId, to: 'ready' });
  return runId;
}

test('unfinished runs stay on the board, longest waiting first', () => {
  const runIds = [bakery.startRun(), bakery.startRun()];
  expect(listRunIds('mixing', 72)).toEqual(runIds);
});

test('finished runs are listed newest first', () => {
  const [firstId, secondId] = [finishRun(), finishRun()];
  expect(listRunIds('ready', 23)).toEqual([secondId, firstId]);
});

test('a finished run leaves the board after a day', () => {
  finishRun();
  expect(listRunIds('ready', 24)).toEqual([]);
});
