import { PlanBakery } from '@loafbook/test/support/planBakery';

import { assignRecipes, planBatches } from './batches';

let bakery: PlanBakery;
beforeEach(() => {
  bakery = new PlanBakery();
});

const getBatchesByRecipeId = () =>
  Object.fromEntries(bakery.buildPlan()[6]!.runs.map((run) => [run.recipe.id, run.batches]));

test('the product that needs the most batches sizes the mix, rounded up to a tenth', () => {
  bakery.addDailySales(bakery.loafId, 50);
  bakery.addDailySales(bakery.bunId, 31);
  expect(getBatchesByRecipeId()).toEqual({ [bakery.recipeId]: 1.6 });
});

test('a small run still makes one unit of every output', () => {
  const [loafOutput] = bakery.content.outputs;
  bakery.editRecipe({ outputs: [loafOutput!, { itemId: bakery.bunId, expectedUnits: 2 }] });
  bakery.addDailySales(bakery.loafId, 1);
  expect(getBatchesByRecipeId()).toEqual({ [bakery.recipeId]: 0.5 });
});

test("loaves from the bun mix lower the loaves' most recent recipe", () => {
  const outputs = [{ itemId: bakery.loafId, expectedUnits: 100 }];
  const recipeId = bakery.addRecipe({ ...bakery.content, outputs });
  bakery.submitRecord('run.start', { recipeId, outletId: bakery.outletId, batches: 1 });
  bakery.addDailySales(bakery.loafId, 250);
  bakery.addDailySales(bakery.bunId, 20);
  expect(getBatchesByRecipeId()).toEqual({ [bakery.recipeId]: 1, [recipeId]: 2 });
});

test('a recipe with an archived ingredient is not planned', () => {
  bakery.addDailySales(bakery.loafId, 50);
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  expect(getBatchesByRecipeId()).toEqual({});
});

test('a run for one product makes its other products too', () => {
  const runs = planBatches(
    bakery.books,
    assignRecipes(bakery.books),
    new Map([[bakery.loafId, 100]])
  );
  expect(runs).toMatchObject([
    { batches: 2, outputs: [{ expectedUnits: 100 }, { expectedUnits: 40 }] },
  ]);
});
