import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { allocateBatchCost, calculateRecipeCost } from './costing';

const bakery = new DoughBakery();

test('a ₦60,000 mix is shared by retail value to the kobo', () => {
  const { outputs } = calculateRecipeCost(bakery.books, bakery.content);
  expect(outputs.map(({ share }) => share)).toEqual([fromNaira(55_555.56), fromNaira(4444.44)]);
});

test('all outputs share by units if one has no price', () => {
  const outputs = allocateBatchCost(fromNaira(700), [
    { itemId: 'loaf', expectedUnits: 50, retailPrice: fromNaira(1000) },
    { itemId: 'bun', expectedUnits: 20, retailPrice: null },
  ]);
  expect(outputs.map(({ share }) => share)).toEqual([fromNaira(500), fromNaira(200)]);
});

test('an ingredient without a price makes the cost incomplete', () => {
  const lines = [{ itemId: bakery.addMaterial({ costPerPurchaseUnit: null }), qty: fromUnits(5) }];
  expect(calculateRecipeCost(bakery.books, { lines, outputs: [] })).toMatchObject({
    lines: [{ cost: null }],
    isComplete: false,
  });
});
