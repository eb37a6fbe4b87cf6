// A quantity typed in two units, such as 3 bags and 12 kg.
import { LIMITS } from '@loafbook/core/limits';
import { toQuantity, type ItemUnits, type Quantity } from '@loafbook/core/quantity';
import {
  ENTRY_UNIT_KINDS,
  findDisplayUnit,
  findRemainderUnit,
  formatUnitCount,
  getEntryUnit,
} from '@loafbook/core/stock/entryUnits';
import { z } from 'zod';

import { i18next } from '@/i18n';

import { allowBlank, createQuantityField, parseDependentField } from './fieldSchemas';

export const mixedQuantitySchema = z.object({
  quantity: z.string(),
  unit: z.enum(ENTRY_UNIT_KINDS),
  /** A count of the next smaller unit. It is ignored if `unit` is the smallest. */
  remainder: z.string(),
});

export type MixedQuantityValues = z.infer<typeof mixedQuantitySchema>;

export const BLANK_QUANTITY: MixedQuantityValues = {
  quantity: '',
  unit: 'purchase',
  remainder: '',
};

export function createQuantityValues(units: ItemUnits, qty: Quantity): MixedQuantityValues {
  const unit = findDisplayUnit(units, qty);
  return { quantity: formatUnitCount(qty, unit), unit: unit.kind, remainder: '' };
}

/** Adds up both parts inside a form-level transform. One of them may be blank. */
export function parseMixedQuantity(
  units: ItemUnits,
  values: MixedQuantityValues,
  context: z.RefinementCtx,
  { allowZero = false } = {}
): Quantity {
  function parsePart(name: 'quantity' | 'remainder', unitSize: Quantity): Quantity | null {
    const field = allowBlank(createQuantityField(unitSize, { allowZero: true }));
    return parseDependentField(field, values[name], context, [name]);
  }

  function reportIssue(message: string): never {
    context.addIssue({ code: 'custom', message, path: ['quantity'] });
    return z.NEVER;
  }

  const unit = getEntryUnit(units, values.unit);
  const remainderUnit = findRemainderUnit(units, unit);
  const mainQty = parsePart('quantity', unit.size);
  const remainderQty = remainderUnit ? parsePart('remainder', remainderUnit.size) : null;
  if (mainQty === z.NEVER || remainderQty === z.NEVER) return z.NEVER;
  if (mainQty === null && remainderQty === null)
    return reportIssue(i18next.t('forms.quantity.empty'));

  const qty = toQuantity((mainQty ?? 0) + (remainderQty ?? 0));
  if (qty === 0 && !allowZero) return reportIssue(i18next.t('forms.zero'));
  if (qty > LIMITS.quantity) return reportIssue(i18next.t('forms.quantity.tooLarge'));
  return qty;
}
