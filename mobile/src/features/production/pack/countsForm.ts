// The form state of a blind count.
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@loafbook/core/limits';
import { getUnsettledShortfall } from '@loafbook/core/stock/deposits';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createTextField, createUnitsField } from '@/features/shared/fieldSchemas';
import { getBooks } from '@/state/books';

const countsSchema = z.object({
  outputs: z.array(z.object({ itemId: z.string(), units: createUnitsField({ allowZero: true }) })),
  settlesShortfall: z.boolean(),
});

export const correctionSchema = countsSchema
  .pick({ outputs: true })
  .extend({ reason: createTextField(LIMITS.noteLength) });

export type Counts = z.output<typeof countsSchema>;
export type CountsForm = UseFormReturn<z.input<typeof countsSchema>, unknown, Counts>;

/** The fields reset when `itemIds` changes. */
export function useCountsForm(itemIds: string[]): CountsForm {
  return useForm({
    resolver: zodResolver(countsSchema),
    values: { outputs: itemIds.map((itemId) => ({ itemId, units: '' })), settlesShortfall: true },
  });
}

/** Settles only if the sheet offered to, so a shortfall that the device never saw is left alone. */
export function toPackData({ outputs, settlesShortfall }: Counts, outletId: string): Counts {
  const hasShortfall = outputs.some(
    ({ itemId }) => getUnsettledShortfall(getBooks(), itemId, outletId) > 0
  );
  return { outputs, settlesShortfall: settlesShortfall && hasShortfall };
}
