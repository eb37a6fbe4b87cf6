import { randomUUID } from 'node:crypto';

import { fromNaira, fromUnits, TestBakery } from '../../../test/support/testBakery';
import { previewOverride } from './applyRecord';
import { listApprovers } from './override';

let bakery: TestBakery;
let itemId: string;
beforeEach(() => {
  bakery = new TestBakery();
  itemId = randomUUID();
  bakery.submitRecord('item.save', {
    itemId,
    name: 'Loaf',
    category: 'finished',
    recipeUnit: 'piece',
    purchaseUnit: 'piece',
    factor: fromUnits(1),
    retailPrice: fromNaira(1000),
  });
});

test('a preview lists every refusal that an override would waive', () => {
  const data = bakery.buildSale(itemId, 2);
  bakery.submitRecord('item.save', { itemId, retailPrice: fromNaira(1200) });
  const record = { id: randomUUID(), deviceId: 'till', type: 'sale.make', data };
  const options = { bakeryId: bakery.id, author: bakery.getMember('cashier') };

  expect(
    previewOverride(bakery.books, { ...record, at: bakery.advanceClock() }, options)
  ).toMatchObject([
    { code: 'price_mismatch', listedPrice: fromNaira(1200) },
    { code: 'insufficient_stock', available: 0, required: fromUnits(2) },
  ]);
});

test('only active Owners and Managers are approvers', () => {
  bakery.books.putRow('member', { ...bakery.getMember('manager'), active: false });
  expect(listApprovers(bakery.books)).toEqual([bakery.getMember('owner')]);
});
