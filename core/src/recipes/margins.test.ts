import { fromNaira } from '@loafbook/test/support/testBakery';

import { calculateOutputUnitCost } from './costing';
import { calculateMargin } from './margins';

test.each([
  [60_000, 40, 'healthy'],
  [85_000, 15, 'healthy'],
  [85_000.01, 15, 'low'],
  [100_000, 0, 'low'],
  [111_000, -11, 'negative'],
])('100 units that cost ₦%d and sell at ₦1,000 earn %d percent: %s', (cost, percent, status) => {
  const unitCost = calculateOutputUnitCost(fromNaira(cost), 100);
  expect(calculateMargin(fromNaira(1000), unitCost, {})).toEqual({ percent, status });
});
