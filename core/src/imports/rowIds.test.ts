import { ImportBakery } from '@loafbook/test/support/importBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { assignCustomerId, assignItemId } from './rowIds';

let bakery: ImportBakery;
beforeEach(() => {
  bakery = new ImportBakery();
});

function buildItemLine(name: string) {
  return assignItemId(bakery.books, bakery.id, {
    name,
    category: 'packaging',
    recipeUnit: 'piece',
    purchaseUnit: 'piece',
    factor: fromUnits(1),
    openingQty: fromUnits(40),
  });
}

test('an item imported on two offline devices gets its opening stock once', () => {
  const lines = ['Cake box', 'CAKE BOX'].map(buildItemLine);
  for (const line of lines) {
    bakery.submitRecord('item.import', { outletId: bakery.outletId, lines: [line] });
  }
  expect(bakery.books.listRows('stockLevel')).toMatchObject([{ qty: fromUnits(40) }]);
});

test('a customer imported on two offline devices owes the opening debt once', () => {
  const openingBalance = fromNaira(4000);
  const lines = ['Canteen', 'canteen'].map((name) =>
    assignCustomerId(bakery.books, bakery.id, { name, openingBalance })
  );
  for (const line of lines) bakery.submitRecord('customer.import', { lines: [line] });
  expect(bakery.books.listRows('customer')).toMatchObject([{ balance: openingBalance }]);
});

test('a new item does not take the id of a renamed one', () => {
  const line = buildItemLine('Cake box');
  bakery.submitRecord('item.import', { outletId: bakery.outletId, lines: [line] });
  bakery.submitRecord('item.save', { itemId: line.itemId, name: 'Small cake box' });
  expect(buildItemLine('Cake box').itemId).not.toBe(line.itemId);
});
