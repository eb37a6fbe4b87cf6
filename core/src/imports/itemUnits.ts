// Reads an item's units from whichever unit columns a file has.
import {
  convertUnitsToQuantity,
  ONE_BULK_UNIT,
  ONE_RECIPE_UNIT,
  parseQuantity,
  singularizeNoun,
  type ItemUnits,
  type Quantity,
} from '../quantity';
import { unitNameSchema } from '../schemas';
import { normalizeName } from '../search';
import { splitNumber } from './numbers';
import type { RowReader } from './rowReader';

type UnitSize = Pick<ItemUnits, 'recipeUnit' | 'factor'>;

const ONE_PIECE: UnitSize = { recipeUnit: 'piece', factor: ONE_RECIPE_UNIT };

const STANDARD_UNITS: [pattern: RegExp, size: UnitSize][] = [
  [/^(g|gr|gm|gram|gramme)s?\.?$/i, { recipeUnit: 'g', factor: ONE_RECIPE_UNIT }],
  [/^(kg|kilo|kilogram|kilogramme)s?\.?$/i, { recipeUnit: 'g', factor: ONE_BULK_UNIT }],
  [/^(ml|millilitre|milliliter)s?\.?$/i, { recipeUnit: 'ml', factor: ONE_RECIPE_UNIT }],
  [/^(l|ltr|litre|liter)s?\.?$/i, { recipeUnit: 'ml', factor: ONE_BULK_UNIT }],
  [/^(piece|pc|each|ea|unit|item)s?\.?$/i, ONE_PIECE],
  [/^(dozen|doz)s?\.?$/i, { recipeUnit: 'piece', factor: convertUnitsToQuantity(12) }],
];

export function findStandardUnit(name: string): UnitSize | undefined {
  return STANDARD_UNITS.find(([pattern]) => pattern.test(name))?.[1];
}

function isSameUnitName(left: string, right: string): boolean {
  return (
    left === right || singularizeNoun(normalizeName(left)) === singularizeNoun(normalizeName(right))
  );
}

/** Returns the quantity in one `unitName` of an item. A blank name means its purchase unit. */
export function findUnitSize(units: ItemUnits, unitName: string): Quantity | undefined {
  const standardUnit = findStandardUnit(unitName);
  if (standardUnit?.recipeUnit === units.recipeUnit) return standardUnit.factor;
  return unitName === '' || isSameUnitName(unitName, units.purchaseUnit) ? units.factor : undefined;
}

/** Reads the size in "kg", "50kg bag" or "crate of 30". */
function findSizeInName(unitName: string): UnitSize | undefined {
  const match = /^(\D*?)(\d+(?:[.,]\d{1,2})?) ?([a-z]*)\D*$/i.exec(unitName);
  if (!match) return findStandardUnit(unitName);
  const [lead, count, measure] = match.slice(1) as [string, string, string];
  const unit =
    findStandardUnit(measure) ?? (/ of $/i.test(lead) && !measure ? ONE_PIECE : undefined);
  if (!unit) return undefined;
  const factor = parseQuantity(count, unit.factor);
  return factor.ok && factor.value > 0 ? { ...unit, factor: factor.value } : undefined;
}

function readSizeColumn(reader: RowReader, defaultMeasure: string): UnitSize | undefined {
  const measure = splitNumber(reader.getText('unitSize'))?.suffix || reader.getText('recipeUnit');
  const unit = findStandardUnit(measure || defaultMeasure);
  const factor = unit && reader.readQuantity('unitSize', () => unit.factor);
  return unit && factor ? { ...unit, factor } : reader.reportProblem('missingUnitSize', 'unitSize');
}

interface UnitOptions {
  isProduct: boolean;
  existing: ItemUnits | undefined;
  /** The unit in a header such as "Stock (kg)", or an empty string. */
  headerUnit: string;
}

function readFileUnits(
  reader: RowReader,
  { isProduct, existing, headerUnit }: UnitOptions
): ItemUnits | undefined {
  const unitName = reader.getText('purchaseUnit') || existing?.purchaseUnit || headerUnit;
  if (unitName && !unitNameSchema.safeParse(unitName).success) {
    return reader.reportProblem('invalidText', 'purchaseUnit');
  }
  if (reader.getText('unitSize')) {
    const size = readSizeColumn(reader, isProduct ? 'piece' : '');
    if (!size) return undefined;
    const isOnePiece = size.recipeUnit === 'piece' && size.factor === ONE_RECIPE_UNIT;
    return { ...size, purchaseUnit: unitName || (isOnePiece ? 'piece' : 'pack') };
  }
  if (existing && isSameUnitName(unitName, existing.purchaseUnit)) return existing;

  const purchaseUnit = findStandardUnit(unitName) ? unitName : singularizeNoun(unitName);
  // The weight in a product's unit, as in "800g loaf", only describes it.
  const size = isProduct ? (findStandardUnit(unitName) ?? ONE_PIECE) : findSizeInName(unitName);
  if (size) return { ...size, purchaseUnit: purchaseUnit || 'piece' };

  const measure =
    reader.getText('recipeUnit') || reader.askQuestion('unit', reader.getText('name'));
  if (!measure) return undefined;
  const unit = findStandardUnit(measure);
  // A bag can be counted whole, but not weighed without its size.
  if (!unit || (unitName && unit !== ONE_PIECE))
    return reader.reportProblem('missingUnitSize', 'purchaseUnit');
  return { ...unit, purchaseUnit: purchaseUnit || measure };
}

/** An existing item keeps its units, because a new size would change what its cost means. */
export function readItemUnits(reader: RowReader, options: UnitOptions): ItemUnits | undefined {
  const { isProduct, existing } = options;
  const units = readFileUnits(reader, options);
  if (!units) return undefined;
  if (isProduct && units.recipeUnit !== 'piece')
    return reader.reportProblem('notInPieces', 'purchaseUnit');
  if (existing && (units.recipeUnit !== existing.recipeUnit || units.factor !== existing.factor)) {
    return reader.reportProblem('unitMismatch', 'purchaseUnit');
  }
  return units;
}
