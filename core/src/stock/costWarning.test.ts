import { fromBags } from '@loafbook/test/support/testBakery';

import { toMoney } from '../money';
import { getCostWarning } from './costWarning';

function createCost(kobo: number, bagCount = 1) {
  return { amount: toMoney(kobo), qty: fromBags(bagCount) };
}

test.each([
  [7_200_000, null],
  [7_200_001, 'increase'],
  [4_800_000, null],
  [4_799_999, 'decrease'],
  [0, 'zero'],
])('a ₦60,000 bag typed as %d kobo gives the warning %p', (kobo, expected) => {
  expect(getCostWarning(createCost(6_000_000), createCost(kobo))).toBe(expected);
});

test('half the bag at half the price is no change', () => {
  expect(getCostWarning(createCost(6_000_000), createCost(3_000_000, 0.5))).toBeNull();
});

test('a first cost gives a warning only if it is zero', () => {
  expect(getCostWarning(null, createCost(6_000_000))).toBeNull();
  expect(getCostWarning(null, createCost(0))).toBe('zero');
});
