import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { findLateMovementIds, listMovements } from './auditLog';
import type { Movement } from './tables';

const bakery = new DoughBakery();
bakery.packRun(bakery.startRunAtPackaging(), 45, 20);

test('movements are listed newest first, also within one record', () => {
  const { bunId, loafId, flourId } = bakery;
  expect(listMovements(bakery.books).map(({ itemId }) => itemId)).toEqual([
    bunId,
    loafId,
    flourId,
    flourId,
  ]);
});

test('an itemId limits the list to that item', () => {
  expect(listMovements(bakery.books, bakery.flourId).map(({ type }) => type)).toEqual([
    'production_use',
    'receive',
  ]);
});

function createMovement(sequence: number, outletId = 'store') {
  return { id: `movement-${sequence}`, itemId: 'flour', outletId, sequence } as Movement;
}

test('a movement posted after a newer one is late', () => {
  const movements = [5, 2, 4, 3, 1].map((sequence) => createMovement(sequence));
  expect([...findLateMovementIds(movements)]).toEqual(['movement-4', 'movement-3']);
});

test("another outlet's movement makes no movement late", () => {
  expect(findLateMovementIds([createMovement(1, 'shop'), createMovement(2)]).size).toBe(0);
});
