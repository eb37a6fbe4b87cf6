import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { listLowMargins } from './lowMargins';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

function listAtLoafCost(naira: number, minMarginPercent = 15) {
  bakery.sellUnits(200);
  // A mix has the retail value of 54 loaves.
  bakery.setFlourCost(naira * 54);
  return listLowMargins(bakery.books, TODAY, { minMarginPercent });
}

test('the amount is the weekly profit missing to reach the minimum margin', () => {
  expect(listAtLoafCost(900)).toMatchObject([
    { recipeId: bakery.recipeId, percent: 10, cost: fromNaira(900), amount: fromNaira(10_000) },
  ]);
});

test('a margin at the minimum is left out', () => {
  expect(listAtLoafCost(850)).toEqual([]);
});

test("the bakery's own minimum applies", () => {
  expect(listAtLoafCost(900, 5)).toEqual([]);
});

test('an archived product is left out', () => {
  listAtLoafCost(950);
  bakery.submitRecord('item.remove', { itemId: bakery.loafId });
  expect(listLowMargins(bakery.books, TODAY, { minMarginPercent: 15 })).toEqual([]);
});

test('a product whose cost is unknown is left out', () => {
  bakery.sellUnits(200);
  bakery.submitRecord('item.save', { itemId: bakery.flourId, costPerPurchaseUnit: null });
  expect(listLowMargins(bakery.books, TODAY, { minMarginPercent: 15 })).toEqual([]);
});
