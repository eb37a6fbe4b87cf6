import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { calculateValue, isSameUnitCost } from './unitCost';

test.each([
  ['bags of flour', 61_250, fromBags(1), fromBags(2), 122_500],
  ['crates of eggs', 4100, fromUnits(30), fromUnits(60), 8200],
])('two %s are valued without rounding the unit cost', (_, price, factor, qty, expected) => {
  expect(calculateValue(qty, { amount: fromNaira(price), qty: factor })).toBe(fromNaira(expected));
});

test('equal ratios are the same unit cost', () => {
  const single = { amount: fromNaira(5), qty: fromUnits(1) };
  expect(isSameUnitCost(single, { amount: fromNaira(15), qty: fromUnits(3) })).toBe(true);
});
