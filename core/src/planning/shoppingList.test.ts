import { PlanBakery, TODAY } from '@loafbook/test/support/planBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { buildShoppingList } from './shoppingList';

let bakery: PlanBakery;
beforeEach(() => {
  bakery = new PlanBakery();
});

const buildList = (dayCount: number) =>
  buildShoppingList(bakery.books, bakery.buildPlan().slice(0, dayCount));

test('nothing is listed while stock covers the plan exactly', () => {
  bakery.addDailySales(bakery.loafId, 50);
  expect(buildList(2).groups).toEqual([]);
});

test('the shortfall over all days is rounded up once, to whole purchase units', () => {
  bakery.addDailySales(bakery.loafId, 55);
  expect(buildList(3)).toMatchObject({
    groups: [{ lines: [{ item: { id: bakery.flourId }, purchaseUnitCount: 2 }] }],
    totalCost: fromNaira(120_000),
  });
});

test('starting a planned run leaves the cost unchanged', () => {
  bakery.addDailySales(bakery.loafId, 50);
  bakery.startPlannedRun(TODAY);
  expect(buildList(3).totalCost).toBe(fromNaira(60_000));
});

test('a product without a recipe is purchased, and its stock is deducted once', () => {
  const itemId = bakery.addProduct({ name: 'Malt' });
  const lines = [{ itemId, qty: fromUnits(12), costPerPurchaseUnit: fromNaira(300) }];
  bakery.submitRecord('stock.receive', { outletId: bakery.outletId, supplier: 'Depot', lines });
  bakery.addDailySales(itemId, 10);
  expect(buildList(3).groups).toMatchObject([
    { supplier: 'Depot', lines: [{ purchaseUnitCount: 18, cost: fromNaira(5400) }] },
  ]);
});

test('an unknown cost is reported as unknown', () => {
  bakery.addDailySales(bakery.addProduct({ name: 'Malt' }), 10);
  expect(buildList(1)).toMatchObject({ groups: [{ lines: [{ cost: null }] }], unpricedCount: 1 });
});
