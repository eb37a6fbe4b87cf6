// A form with one quantity for each item, for sending a delivery and for counting one.
import { zodResolver } from '@hookform/resolvers/zod';
import type { DispatchLine } from '@loafbook/core/distribution/tables';
import { ZERO_QUANTITY } from '@loafbook/core/quantity';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  BLANK_QUANTITY,
  mixedQuantitySchema,
  parseMixedQuantity,
} from '@/features/shared/mixedQuantity';

export type LineItem = Omit<DispatchLine, 'qty' | 'acceptedQty'>;

const lineSchema = mixedQuantitySchema
  .extend({
    item: z.custom<LineItem>(),
    /** Reads a blank line as zero. */
    isOptional: z.boolean(),
  })
  .transform(({ item, isOptional, ...values }, context) => {
    const isSkipped = isOptional && !values.quantity.trim() && !values.remainder.trim();
    const qty = isSkipped
      ? ZERO_QUANTITY
      : parseMixedQuantity(item, values, context, { allowZero: true });
    return { itemId: item.itemId, qty };
  });

const quantitiesSchema = z.object({ lines: z.array(lineSchema) });

export type LineValues = z.input<typeof lineSchema>;
export type Quantities = z.output<typeof quantitiesSchema>;
export type QuantitiesForm = UseFormReturn<z.input<typeof quantitiesSchema>, unknown, Quantities>;

export function createBlankLine(item: LineItem, { isOptional = false } = {}): LineValues {
  return { ...BLANK_QUANTITY, item, isOptional };
}

export function useQuantitiesForm(lines: LineValues[]): QuantitiesForm {
  return useForm({ resolver: zodResolver(quantitiesSchema), defaultValues: { lines } });
}
