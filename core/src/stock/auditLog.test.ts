import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { listMovements } from './auditLog';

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
