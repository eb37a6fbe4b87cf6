// The units in which a quantity of an item may be typed.
import { scaleInteger } from '../arithmetic';
import { formatDecimal } from '../decimal';
import {
  BULK_UNIT_SYMBOLS,
  formatQuantity,
  formatStockQuantity,
  isBelowOneUnit,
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

/** Returns the first of `candidates` in which `formatUnitCount` shows `qty` without rounding. */
export function findExactUnit(
  units: ItemUnits,
  qty: Quantity,
  candidates = listEntryUnits(units)
): EntryUnit {
  const isExact = (unit: EntryUnit): boolean => (BigInt(qty) * 1000n) % BigInt(unit.size) === 0n;
  const largerUnits = candidates.filter(({ kind }) => kind !== 'recipe');
  return largerUnits.find(isExact) ?? getEntryUnit(units, 'recipe');
}

/** Like `findExactUnit`, but skips units larger than `qty`: 2 kg, not 0.04 bags. */
export function findDisplayUnit(units: ItemUnits, qty: Quantity): EntryUnit {
  const candidates = listEntryUnits(units).filter(({ size }) => !isBelowOneUnit(qty, size));
  return findExactUnit(units, qty, candidates);
}

/** Formats `qty` as a count of `unit`, to the three decimals that `parseQuantity` accepts. */
export function formatUnitCount(qty: Quantity, unit: EntryUnit): string {
  return formatDecimal(scaleInteger(qty, 1000, unit.size), 3);
}

/** Like `formatStockQuantity`, but never rounds, so that 40 eggs do not read as 1.33 crates. */
export function formatExactQuantity(qty: Quantity, units: ItemUnits): string {
  const isExact = (BigInt(qty) * 100n) % BigInt(units.factor) === 0n;
  return isExact ? formatStockQuantity(qty, units) : formatQuantity(qty, units.recipeUnit);
}

/** Like `formatExactQuantity`, with a plus sign on an increase. */
export function formatQuantityChange(qty: Quantity, units: ItemUnits): string {
  return `${qty > 0 ? '+' : ''}${formatExactQuantity(qty, units)}`;
}
