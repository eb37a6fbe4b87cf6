import { randomUUID } from 'node:crypto';

import { VanBakery } from '@loafbook/test/support/vanBakery';

import { listSubjects } from './subjects';

test('a record leads to the row that its data names', () => {
  const bakery = new VanBakery();
  const dispatchId = bakery.loadVan(10);
  const entry = { id: randomUUID(), dataJson: JSON.stringify({ dispatchId }) };
  expect(listSubjects(bakery.books, entry)).toEqual([{ kind: 'dispatch', id: dispatchId }]);
});

test("a van's first load leads to its dispatch and trip, but not to the trip's shift", () => {
  const bakery = new VanBakery();
  const entry = { id: bakery.loadVan(10), dataJson: null };
  expect(listSubjects(bakery.books, entry).map(({ kind }) => kind)).toEqual(['dispatch', 'trip']);
});
