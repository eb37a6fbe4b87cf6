import { DoughBakery } from '@loafbook/test/support/doughBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

test('an item without history is deleted', () => {
  const itemId = bakery.addMaterial();
  bakery.submitRecord('item.remove', { itemId });
  expect(bakery.books.getRow('item', itemId)).toBeUndefined();
});

test('an item with history is archived', () => {
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  expect(bakery.getRow('item', bakery.flourId).archived).toBe(true);
});

test('a product that a run is still making is archived, even if its recipe version is pruned', () => {
  bakery.startRun();
  bakery.editRecipe({ outputs: [{ itemId: bakery.loafId, expectedUnits: 50 }] });
  for (const { id } of bakery.listRows('recipeVersion'))
    bakery.books.removeRow('recipeVersion', id);
  bakery.submitRecord('item.remove', { itemId: bakery.bunId });
  expect(bakery.getRow('item', bakery.bunId).archived).toBe(true);
});

test('an archived item can be restored', () => {
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  bakery.submitRecord('item.restore', { itemId: bakery.flourId });
  expect(bakery.getRow('item', bakery.flourId).archived).toBe(false);
});
