import { getPastInstant, InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { listStockouts } from './stockouts';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

function listAfterUsingSevenBags(remainingBagCount: number) {
  bakery.receiveStock(bakery.flourId, fromBags(5 + remainingBagCount), fromNaira(60_000));
  bakery.startRun(7, { at: getPastInstant(1) });
  return listStockouts(bakery.books, TODAY);
}

test.each([0, 3])("a material with %d days left is priced at a week's use", (daysLeft) => {
  expect(listAfterUsingSevenBags(daysLeft)).toMatchObject([
    { itemId: bakery.flourId, daysLeft, amount: fromNaira(420_000) },
  ]);
});

test('a material with four days left is left out', () => {
  expect(listAfterUsingSevenBags(4)).toEqual([]);
});

test('a product that sold out is left out', () => {
  bakery.sellUnits(500);
  expect(listStockouts(bakery.books, TODAY)).toEqual([]);
});

test('an archived material is left out', () => {
  bakery.startRun(2, { at: getPastInstant(1) });
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  expect(listStockouts(bakery.books, TODAY)).toEqual([]);
});
