// The units in which a quantity of an item may be typed.
import { scaleInteger } from '../arithmetic';
import { formatDecimal } from '../decimal';
import {
  BULK_UNIT_SYMBOLS,
  formatPurchaseQuantity,
  formatQuantity,
  ONE_BULK_UNIT,
  ONE_RECIPE_UNIT,
  type ItemUnits,
  type Quantity,
} from '../quantity';

export const ENTRY_UNIT_KINDS = ['purchase', 'bulk', 'recipe'] as const;
export type EntryUnitKind = (typeof ENTRY_UNIT_KINDS)[number];

export interface EntryUnit {
  kind: EntryUnitKind;
  name: string;
  size: Quantity;
}

function getPurchaseUnit({ purchaseUnit, factor }: ItemUnits): EntryUnit {
  return { kind: 'purchase', name: purchaseUnit, size: factor };
}

/** Lists the purchase unit, then each standard unit of a different size: bag, kg, g. */
export function listEntryUnits(units: ItemUnits): EntryUnit[] {
  const { recipeUnit, factor } = units;
  const standardUnits: EntryUnit[] = [{ kind: 'recipe', name: recipeUnit, size: ONE_RECIPE_UNIT }];
  if (recipeUnit !== 'piece') {
    standardUnits.unshift({
      kind: 'bulk',
      name: BULK_UNIT_SYMBOLS[recipeUnit],
      size: ONE_BULK_UNIT,
    });
  }
  return [getPurchaseUnit(units), ...standardUnits.filter((unit) => unit.size !== factor)];
}

/** Falls back to the purchase unit if the item has no unit of `kind`. */
export function getEntryUnit(units: ItemUnits, kind: EntryUnitKind): EntryUnit {
  return listEntryUnits(units).find((unit) => unit.kind === kind) ?? getPurchaseUnit(units);
}

/** Returns the unit for what is left over after whole `unit`s: kg for a bag, g for a 500 g pack. */
export function findRemainderUnit(units: ItemUnits, unit: EntryUnit): EntryUnit | undefined {
  return listEntryUnits(units).find(({ kind, size }) => kind !== 'purchase' && size < unit.size);
}

/** Returns the first unit in which `formatUnitCount` shows `qty` without rounding. */
export function findExactUnit(units: ItemUnits, qty: Quantity): EntryUnit {
  const isExact = (unit: EntryUnit): boolean => (BigInt(qty) * 1000n) % BigInt(unit.size) === 0n;
  const largerUnits = listEntryUnits(units).filter(({ kind }) => kind !== 'recipe');
  return largerUnits.find(isExact) ?? getEntryUnit(units, 'recipe');
}

/** Formats `qty` as a count of `unit`, to the three decimals that `parseQuantity` accepts. */
export function formatUnitCount(qty: Quantity, unit: EntryUnit): string {
  return formatDecimal(scaleInteger(qty, 1000, unit.size), 3);
}

/**
 * Formats in purchase units unless that would round or be under half of one, so that 10 eggs never
 * read as 0.33 crates, nor 2 kg as 0.04 bags.
 */
export function formatExactQuantity(qty: Quantity, units: ItemUnits): string {
  const isExact = (BigInt(qty) * 100n) % BigInt(units.factor) === 0n;
  const isSmall = qty !== 0 && Math.abs(qty) * 2 < units.factor;
  return isExact && !isSmall
    ? formatPurchaseQuantity(qty, units)
    : formatQuantity(qty, units.recipeUnit);
}

/** Like `formatExactQuantity`, with a plus sign on an increase. */
export function formatQuantityChange(qty: Quantity, units: ItemUnits): string {
  return `${qty > 0 ? '+' : ''}${formatExactQuantity(qty, units)}`;
}
