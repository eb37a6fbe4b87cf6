// The values of the form that corrects a receipt.
import { LIMITS } from '@loafbook/core/limits';
import type { Item, Movement } from '@loafbook/core/stock/tables';
import { calculateValue } from '@loafbook/core/unitCost';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createTextField,
  formatMoneyField,
} from '@/features/shared/fieldSchemas';
import {
  createQuantityValues,
  mixedQuantitySchema,
  parseMixedQuantity,
} from '@/features/shared/mixedQuantity';

export const correctionSchema = mixedQuantitySchema
  .extend({
    /** The item as it was when the form opened, so that the units shown are the units parsed. */
    item: z.custom<Item>(),
    cost: createMoneyField({ allowZero: true }),
    reason: allowBlank(createTextField(LIMITS.noteLength)),
  })
  .transform((values, context) => ({
    qty: parseMixedQuantity(values.item, values, context),
    cost: values.cost,
    reason: values.reason,
  }));

export function createCorrectionValues(
  receipt: Movement,
  item: Item
): z.input<typeof correctionSchema> {
  return {
    item,
    ...createQuantityValues(item, receipt.qty),
    cost: formatMoneyField(calculateValue(item.factor, receipt.unitCost)),
    reason: '',
  };
}
