import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags } from '@loafbook/test/support/testBakery';

import { isLowStock } from './levels';

const bakery = new DoughBakery();
const flour = bakery.getRow('item', bakery.flourId);

test.each([
  [2.001, true],
  [2, false],
  [0, false],
])('two bags against a reorder level of %d bags are low: %p', (bagCount, expected) => {
  expect(isLowStock(bakery.books, { ...flour, reorderLevel: fromBags(bagCount) })).toBe(expected);
});

test('an archived item is never low', () => {
  const archivedFlour = { ...flour, reorderLevel: fromBags(3), archived: true };
  expect(isLowStock(bakery.books, archivedFlour)).toBe(false);
});
