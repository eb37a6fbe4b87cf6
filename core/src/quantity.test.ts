import { fromBags, fromUnits } from '@loafbook/test/support/testBakery';

import {
  formatPurchaseQuantity,
  formatQuantity,
  joinCountAndNoun,
  parseQuantity,
} from './quantity';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['1,500', 1500],
])('parseQuantity reads %p as %d bags', (text, bagCount) => {
  expect(parseQuantity(text, fromBags(1))).toEqual({ ok: true, value: fromBags(bagCount) });
});

test.each([
  ['two', 'notANumber'],
  ['999,999,999', 'tooLarge'],
])('parseQuantity refuses %p as %s', (text, failure) => {
  expect(parseQuantity(text, fromBags(1))).toEqual({ ok: false, failure });
});

test.each([
  [500, 'g', '500 g'],
  [50_000, 'g', '50 kg'],
  [1500, 'ml', '1.5 L'],
  [1000.5, 'g', '1,000.5 g'],
  [1800, 'piece', '1,800 pieces'],
] as const)('formatQuantity shows %d %s as %p', (count, unit, expected) => {
  expect(formatQuantity(fromUnits(count), unit)).toBe(expected);
});

test.each([
  [fromBags(2), '2 bags'],
  [fromBags(-1), '−1 bag'],
  [fromBags(0), '0 bags'],
  [fromUnits(100), '100 g'],
])('formatPurchaseQuantity shows %i as %p', (qty, expected) => {
  const units = { recipeUnit: 'g', purchaseUnit: 'bag', factor: fromBags(1) } as const;
  expect(formatPurchaseQuantity(qty, units)).toBe(expected);
});

test.each([
  ['Family loaf', '3 Family loaves'],
  ['pack of 100', '3 packs of 100'],
  ['50kg bag', '3 50kg bags'],
  ['kg', '3 kg'],
])('joinCountAndNoun inflects %p as %p', (noun, expected) => {
  expect(joinCountAndNoun('3', noun)).toBe(expected);
});
