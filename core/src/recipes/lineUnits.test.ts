import { fromBags, fromUnits } from '@loafbook/test/support/testBakery';

import { findLineUnit } from './lineUnits';

const FLOUR_UNITS = { recipeUnit: 'g', purchaseUnit: 'bag', factor: fromBags(1) } as const;

test.each([
  [75_000, 'bag'],
  [5000, 'kg'],
  [1234.5, 'g'],
  [250, 'g'],
  [0.125, 'g'],
])('%d g of flour is edited in the unit %s', (grams, expectedName) => {
  expect(findLineUnit(FLOUR_UNITS, fromUnits(grams)).name).toBe(expectedName);
});
