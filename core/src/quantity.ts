import pluralize from 'pluralize';

import { requireSafeInteger, scaleInteger, sumBy } from './arithmetic';
import { formatDecimal, parseDecimal, type ParseResult } from './decimal';
import { LIMITS } from './limits';

/** A whole number of thousandths of an item's recipe unit. */
export type Quantity = number & { readonly brand: 'Quantity' };

export const RECIPE_UNITS = ['g', 'ml', 'piece'] as const;
export type RecipeUnit = (typeof RECIPE_UNITS)[number];

export function toQuantity(thousandths: number): Quantity {
  return requireSafeInteger(thousandths) as Quantity;
}

export const ZERO_QUANTITY = toQuantity(0);
export const ONE_RECIPE_UNIT = toQuantity(1000);

/** A kilogram or a litre. */
export const ONE_BULK_UNIT = toQuantity(1_000_000);
export const BULK_UNIT_SYMBOLS = { g: 'kg', ml: 'L' } as const;

const ENDS_WITH_INVARIANT_UNIT = /(^|[\s\d])(k?g|[mc]?l|lb|oz|pcs|dozen|each)$/i;

export function convertUnitsToQuantity(units: number): Quantity {
  return toQuantity(units * ONE_RECIPE_UNIT);
}

export function convertQuantityToUnits(qty: Quantity): number {
  return qty / ONE_RECIPE_UNIT;
}

export function sumQuantity<Element>(
  elements: readonly Element[],
  getQuantity: (element: Element) => number
): Quantity {
  return toQuantity(sumBy(elements, getQuantity));
}

/** Parses `text` as a count of a unit that holds `unitSize`, such as "1.5" bags. */
export function parseQuantity(text: string, unitSize: Quantity): ParseResult<Quantity> {
  const result = parseDecimal(text, 3);
  if (!result.ok) return result;
  if (Math.abs(result.value / 1000) * unitSize > LIMITS.quantity) {
    return { ok: false, failure: 'tooLarge' };
  }
  return { ok: true, value: toQuantity(scaleInteger(result.value, unitSize, 1000)) };
}

/** In "pack of 100" only the head noun is inflected. */
function inflectNoun(noun: string, inflectWord: (word: string) => string): string {
  return ENDS_WITH_INVARIANT_UNIT.test(noun)
    ? noun
    : noun.replace(/^.+?(?= of | \(|$)/, inflectWord);
}

export function pluralizeNoun(noun: string): string {
  return inflectNoun(noun, pluralize.plural);
}

export function singularizeNoun(noun: string): string {
  return inflectNoun(noun, pluralize.singular);
}

/** Joins a formatted count to a noun that the user typed: "1 bag", "2.5 bags", "3 kg". */
export function joinCountAndNoun(formattedCount: string, noun: string): string {
  return `${formattedCount} ${/^−?1$/.test(formattedCount) ? noun : pluralizeNoun(noun)}`;
}

/** Formats in the recipe unit, or in kilograms or litres where that loses no precision. */
export function formatQuantity(qty: Quantity, recipeUnit: RecipeUnit): string {
  if (recipeUnit !== 'piece' && Math.abs(qty) >= ONE_BULK_UNIT && qty % ONE_RECIPE_UNIT === 0) {
    return `${formatDecimal(qty, 6)} ${BULK_UNIT_SYMBOLS[recipeUnit]}`;
  }
  return joinCountAndNoun(formatDecimal(qty, 3), recipeUnit);
}

export interface ItemUnits {
  recipeUnit: RecipeUnit;
  purchaseUnit: string;
  /** The quantity in one purchase unit. */
  factor: Quantity;
}

/** Formats in purchase units to two decimals. A remainder too small for that keeps its own unit. */
export function formatPurchaseQuantity(qty: Quantity, units: ItemUnits): string {
  const hundredths = scaleInteger(qty, 100, units.factor);
  if (hundredths === 0 && qty !== 0) return formatQuantity(qty, units.recipeUnit);
  return joinCountAndNoun(formatDecimal(hundredths, 2), units.purchaseUnit);
}

export function isBelowOneUnit(qty: Quantity, unitSize: Quantity): boolean {
  return qty !== 0 && Math.abs(qty) < unitSize;
}

/** Formats in purchase units, or in the recipe unit below one of them: "2 kg", not "0.04 bags". */
export function formatStockQuantity(qty: Quantity, units: ItemUnits): string {
  return isBelowOneUnit(qty, units.factor)
    ? formatQuantity(qty, units.recipeUnit)
    : formatPurchaseQuantity(qty, units);
}
