import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { buildStockReport } from '../stock/valuation';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

const halveRecipe = () =>
  bakery.editRecipe({ lines: [{ itemId: bakery.flourId, qty: fromBags(0.5) }] });

test("a run deducts its ingredients under its author's name", () => {
  const runId = bakery.startRun(1.5, { role: 'production' });
  expect(bakery.books.findRows('movement', 'refId', runId)).toMatchObject([
    { type: 'production_use', qty: fromBags(-1.5), userId: bakery.getMember('production').userId },
  ]);
});

test('a later price leaves the value in production frozen', () => {
  bakery.startRun();
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(66_000));
  expect(buildStockReport(bakery.books).totals.inProduction).toBe(fromNaira(60_000));
});

test('a late run takes the cost in force when it started', () => {
  const at = bakery.advanceClock();
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(66_000));
  const runId = bakery.startRun(1, { at });
  expect(bakery.getRow('productionRun', runId).costTotal).toBe(fromNaira(60_000));
});

test('a late run uses the recipe in force when it started', () => {
  const at = bakery.advanceClock();
  halveRecipe();
  bakery.startRun(1, { at });
  expect(bakery.getStock(bakery.flourId)).toBe(fromBags(1));
});

test('a run keeps the recipe version that its device showed', () => {
  const { recipeId, outletId } = bakery;
  const recipeVersionId = bakery.getRow('recipe', recipeId).versionId;
  halveRecipe();
  bakery.submitRecord('run.start', { recipeId, recipeVersionId, outletId, batches: 1 });
  expect(bakery.getStock(bakery.flourId)).toBe(fromBags(1));
});

test('a run beyond stock is refused', () => {
  expect(() => bakery.startRun(3)).toThrow('insufficient_stock');
});

test('an override by production staff is ignored', () => {
  const options = { role: 'production', override: 'Delivery not entered' } as const;
  expect(() => bakery.startRun(3, options)).toThrow('insufficient_stock');
});

describe("a Manager's override of short stock", () => {
  beforeEach(() => {
    bakery.startRun(3, { role: 'manager', override: 'Delivery not entered' });
  });

  test('stops the stock at zero', () => {
    expect(bakery.getStock(bakery.flourId)).toBe(0);
  });

  test('is listed in Review with its shortfall', () => {
    expect(bakery.listFlagReasons()).toMatchObject([
      { code: 'shortfall', qty: fromBags(1) },
      { code: 'override', reason: 'Delivery not entered' },
    ]);
  });

  test('is not a gain', () => {
    expect(bakery.getProfit().netProfit).toBe(0);
  });
});

test('a batch too small for one unit of an output is refused', () => {
  expect(() => bakery.startRun(0.02)).toThrow('batch_too_small');
});

test('a deactivated recipe cannot be started', () => {
  bakery.submitRecord('recipe.setActive', { recipeId: bakery.recipeId, active: false });
  expect(() => bakery.startRun()).toThrow('recipe_inactive');
});
