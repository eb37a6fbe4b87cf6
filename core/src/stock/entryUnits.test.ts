import { singularizeNoun, toQuantity, type ItemUnits } from '../quantity';
import {
  findDisplayUnit,
  findRemainderUnit,
  formatExactQuantity,
  formatQuantityChange,
  formatUnitCount,
  getEntryUnit,
  listEntryUnits,
} from './entryUnits';

const flour: ItemUnits = { recipeUnit: 'g', purchaseUnit: 'bag', factor: toQuantity(50_000_000) };
const eggs: ItemUnits = { recipeUnit: 'piece', purchaseUnit: 'crate', factor: toQuantity(30_000) };
const milk: ItemUnits = { recipeUnit: 'ml', purchaseUnit: 'litre', factor: toQuantity(1_000_000) };

test.each([
  [['bag', 'kg', 'g'], flour],
  [['crate', 'piece'], eggs],
  [['litre', 'ml'], milk],
])('lists each unit size once: %j', (expected, units) => {
  expect(listEntryUnits(units).map((unit) => unit.name)).toEqual(expected);
});

test('an item without a bulk unit falls back to its purchase unit', () => {
  expect(getEntryUnit(eggs, 'bulk').name).toBe('crate');
});

test.each([
  ['1.2 bag', flour, 60_000_000],
  ['60.001 kg', flour, 60_001_000],
  ['2 kg', flour, 2_000_000],
  ['250 g', flour, 250_000],
  ['10 piece', eggs, 10_000],
])('a stored quantity is shown without rounding as %s', (expected, units, thousandths) => {
  const qty = toQuantity(thousandths);
  const unit = findDisplayUnit(units, qty);
  expect(`${formatUnitCount(qty, unit)} ${unit.name}`).toBe(expected);
});

test.each([
  ['bags', 'bag'],
  ['packs of 100', 'pack of 100'],
  ['glass', 'glass'],
  ['pcs', 'pcs'],
])('the unit name %p has the singular %p', (name, expected) => {
  expect(singularizeNoun(name)).toBe(expected);
});

test.each([
  [45_000, '1.5 crates'],
  [-10_000, '−10 pieces'],
  [3000, '3 pieces'],
  [24_000, '24 pieces'],
  [0, '0 crates'],
])('a movement of %d thousandths of an egg reads as %p', (thousandths, expected) => {
  expect(formatExactQuantity(toQuantity(thousandths), eggs)).toBe(expected);
});

test.each([
  ['kg', flour],
  ['g', { ...flour, factor: toQuantity(500_000) }],
  ['piece', eggs],
  [undefined, { ...eggs, factor: toQuantity(1000) }],
])('the remainder of a purchase unit is typed in %s', (expected, units) => {
  expect(findRemainderUnit(units, getEntryUnit(units, 'purchase'))?.name).toBe(expected);
});

test.each([
  [60_000, '+2 crates'],
  [-10_000, '−10 pieces'],
])('a change of %i in eggs reads "%s"', (qty, expected) => {
  expect(formatQuantityChange(toQuantity(qty), eggs)).toBe(expected);
});
