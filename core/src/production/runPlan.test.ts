import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags } from '@loafbook/test/support/testBakery';

import { getMaxBatches, listArchivedItemNames, listRecipesByRecentUse, planRun } from './runPlan';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

const listRequirements = (batches: number, outletId = bakery.outletId) =>
  planRun(bakery.books, bakery.recipeId, outletId, batches).requirements;

test('a plan that uses exactly the stock has no shortfall', () => {
  expect(listRequirements(2)).toMatchObject([{ required: fromBags(2), shortfall: 0 }]);
});

test('an ingredient listed twice is added up before it is compared with stock', () => {
  const line = { itemId: bakery.flourId, qty: fromBags(1.25) };
  bakery.editRecipe({ lines: [line, line] });
  expect(listRequirements(1)).toMatchObject([{ shortfall: fromBags(0.5) }]);
});

test("another outlet's stock is not available", () => {
  expect(listRequirements(1, bakery.addOutlet('shop'))).toMatchObject([{ available: 0 }]);
});

test('recipes are listed by their latest run, with unused ones last', () => {
  const unusedId = bakery.addRecipe(bakery.content);
  const latestId = bakery.addRecipe(bakery.content);
  bakery.startRun();
  bakery.submitRecord('run.start', { recipeId: latestId, outletId: bakery.outletId, batches: 1 });
  const recipeIds = listRecipesByRecentUse(bakery.books).map(({ id }) => id);
  expect(recipeIds).toEqual([latestId, bakery.recipeId, unusedId]);
});

test('the most batches that stock allows is rounded down', () => {
  bakery.editRecipe({ lines: [{ itemId: bakery.flourId, qty: fromBags(0.75) }] });
  expect(getMaxBatches(bakery.books, bakery.recipeId, bakery.outletId)).toBe(2.6);
});

test('a recipe with an archived item stays listed, and the item is named', () => {
  bakery.startRun();
  bakery.startRun();
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  expect(listRecipesByRecentUse(bakery.books)).toMatchObject([{ id: bakery.recipeId }]);
  expect(listArchivedItemNames(bakery.books, bakery.recipeId)).toEqual(['Flour']);
});
