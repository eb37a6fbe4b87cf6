import { randomUUID } from 'node:crypto';

import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags } from '@loafbook/test/support/testBakery';

import { getRecipeContent } from './content';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

test('an edit replaces the previous outputs', () => {
  const outputs = [{ itemId: bakery.bunId, expectedUnits: 300 }];
  bakery.editRecipe({ outputs });
  expect(getRecipeContent(bakery.books, bakery.recipeId).outputs).toEqual(outputs);
});

test('lines keep the order in which they were saved', () => {
  const lines = [{ itemId: bakery.addMaterial(), qty: fromBags(1) }, ...bakery.content.lines];
  bakery.editRecipe({ lines });
  expect(getRecipeContent(bakery.books, bakery.recipeId).lines).toEqual(lines);
});

test('an older edit that arrives last does not replace a newer one', () => {
  const at = bakery.advanceClock();
  bakery.editRecipe({});
  bakery.editRecipe({ outputs: [{ itemId: bakery.bunId, expectedUnits: 1 }] }, { at });
  expect(getRecipeContent(bakery.books, bakery.recipeId)).toEqual(bakery.content);
});

test('a product cannot be an ingredient', () => {
  const lines = [{ itemId: bakery.bunId, qty: fromBags(1) }];
  expect(() => bakery.editRecipe({ lines })).toThrow('not_a_material');
});

test('a material cannot be an output', () => {
  const outputs = [{ itemId: bakery.flourId, expectedUnits: 1 }];
  expect(() => bakery.editRecipe({ outputs })).toThrow('not_a_product');
});

test('an output cannot be listed twice', () => {
  const output = { itemId: bakery.bunId, expectedUnits: 1 };
  expect(() => bakery.editRecipe({ outputs: [output, output] })).toThrow('only once');
});

test('an unknown item is refused', () => {
  const lines = [{ itemId: randomUUID(), qty: fromBags(1) }];
  expect(() => bakery.editRecipe({ lines })).toThrow('not_found');
});
