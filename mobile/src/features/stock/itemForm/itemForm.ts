// The item form's values, and their conversion from an item and to the fields of `item.save`.
import { formatDecimal } from '@loafbook/core/decimal';
import { LIMITS } from '@loafbook/core/limits';
import { hasPermission } from '@loafbook/core/permissions';
import {
  ONE_RECIPE_UNIT,
  RECIPE_UNITS,
  singularizeNoun,
  ZERO_QUANTITY,
  type ItemUnits,
} from '@loafbook/core/quantity';
import {
  ENTRY_UNIT_KINDS,
  findDisplayUnit,
  formatUnitCount,
  getEntryUnit,
} from '@loafbook/core/stock/entryUnits';
import { canSeeCost, isProduct, ITEM_CATEGORIES, type Item } from '@loafbook/core/stock/tables';
import type { Member } from '@loafbook/core/team/tables';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createQuantityField,
  createTextField,
  formatMoneyField,
  parseDependentField,
  type FieldSchema,
} from '@/features/shared/fieldSchemas';
import { i18next } from '@/i18n';

const valuesSchema = z.object({
  name: z.string(),
  category: z.enum(ITEM_CATEGORIES),
  recipeUnit: z.enum(RECIPE_UNITS),
  /** Applies to products only. A material always has a purchase unit. */
  hasPurchaseUnit: z.boolean(),
  purchaseUnit: z.string(),
  factor: z.string(),
  costPerPurchaseUnit: z.string(),
  reorderLevel: z.string(),
  reorderUnit: z.enum(ENTRY_UNIT_KINDS),
  retailPrice: z.string(),
  wholesalePrice: z.string(),
});

export type ItemValues = z.infer<typeof valuesSchema>;
export type ItemFields = ItemUnits &
  Pick<
    Item,
    'name' | 'category' | 'reorderLevel' | 'costPerPurchaseUnit' | 'retailPrice' | 'wholesalePrice'
  >;
export type ItemForm = UseFormReturn<ItemValues, unknown, ItemFields>;

export const SINGLE_PIECE_UNITS: ItemUnits = {
  recipeUnit: 'piece',
  purchaseUnit: 'piece',
  factor: ONE_RECIPE_UNIT,
};

export function createBlankValues(presetValues: Partial<ItemValues> = {}): ItemValues {
  return {
    name: '',
    category: 'raw',
    recipeUnit: presetValues.category === 'packaging' ? 'piece' : 'g',
    hasPurchaseUnit: false,
    purchaseUnit: '',
    factor: '',
    costPerPurchaseUnit: '',
    reorderLevel: '',
    reorderUnit: 'purchase',
    retailPrice: '',
    wholesalePrice: '',
    ...presetValues,
  };
}

export function convertItemToValues(item: Item): ItemValues {
  const reorderUnit = findDisplayUnit(item, item.reorderLevel);
  return {
    name: item.name,
    category: item.category,
    recipeUnit: item.recipeUnit,
    hasPurchaseUnit:
      item.purchaseUnit !== SINGLE_PIECE_UNITS.purchaseUnit ||
      item.factor !== SINGLE_PIECE_UNITS.factor,
    purchaseUnit: item.purchaseUnit,
    factor: formatDecimal(item.factor, 3),
    costPerPurchaseUnit: formatMoneyField(item.costPerPurchaseUnit),
    reorderLevel: item.reorderLevel > 0 ? formatUnitCount(item.reorderLevel, reorderUnit) : '',
    // A level of 20 pieces must not become 20 crates when the edit adds a purchase unit.
    reorderUnit: item.factor === ONE_RECIPE_UNIT ? 'recipe' : reorderUnit.kind,
    retailPrice: formatMoneyField(item.retailPrice),
    wholesalePrice: formatMoneyField(item.wholesalePrice),
  };
}

export function needsPurchaseUnit(values: ItemValues): boolean {
  return !isProduct(values) || values.hasPurchaseUnit;
}

/** Returns the units as typed so far, with defaults for a blank name and an invalid factor. */
export function getDraftUnits(values: ItemValues): ItemUnits {
  if (!needsPurchaseUnit(values)) return SINGLE_PIECE_UNITS;
  return {
    recipeUnit: isProduct(values) ? 'piece' : values.recipeUnit,
    purchaseUnit:
      singularizeNoun(values.purchaseUnit.trim()) || i18next.t('stock.form.unnamedUnit'),
    factor: createQuantityField(ONE_RECIPE_UNIT).safeParse(values.factor).data ?? ONE_RECIPE_UNIT,
  };
}

/** Text left in a field that the chosen category hides is neither checked nor sent. */
export function createItemSchema(member: Member): z.ZodType<ItemFields, ItemValues> {
  return valuesSchema.transform((values, context) => {
    function parseField<Value>(
      name: Exclude<keyof ItemValues, 'hasPurchaseUnit'>,
      field: FieldSchema<Value>
    ): Value {
      return parseDependentField(field, values[name], context, [name]);
    }

    if (needsPurchaseUnit(values)) {
      parseField('purchaseUnit', createTextField(LIMITS.unitNameLength));
      parseField('factor', createQuantityField(ONE_RECIPE_UNIT));
    }
    const units = getDraftUnits(values);
    const reorderUnit = getEntryUnit(units, values.reorderUnit);
    const reorderField = allowBlank(createQuantityField(reorderUnit.size, { allowZero: true }));
    const fields: ItemFields = {
      name: parseField('name', createTextField()),
      category: values.category,
      ...units,
      reorderLevel: parseField('reorderLevel', reorderField) ?? ZERO_QUANTITY,
    };
    if (canSeeCost(member, isProduct(values))) {
      const costField = allowBlank(createMoneyField({ allowZero: true }));
      fields.costPerPurchaseUnit = parseField('costPerPurchaseUnit', costField);
    }
    if (isProduct(values) && hasPermission(member, 'setPrices')) {
      fields.retailPrice = parseField('retailPrice', allowBlank(createMoneyField()));
      fields.wholesalePrice = parseField('wholesalePrice', allowBlank(createMoneyField()));
    }
    return fields;
  });
}
