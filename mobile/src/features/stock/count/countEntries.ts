// What was typed for one item of a count, and its conversion to a line of a `stock.count` record.
import type { Instant } from '@loafbook/core/calendar';
import type { ItemUnits, Quantity } from '@loafbook/core/quantity';
import { MAX_COUNT_LINE_AGE_MS } from '@loafbook/core/stock/countStock';
import { z } from 'zod';

import { mixedQuantitySchema, parseMixedQuantity } from '@/features/shared/mixedQuantity';

export const countEntrySchema = mixedQuantitySchema.extend({
  countedAt: z.iso.datetime(),
  /** Set just before the entry is submitted in that record. */
  recordId: z.uuid().optional(),
});

export type CountEntry = z.infer<typeof countEntrySchema>;

/** By item id. An item that is not counted has no entry. */
export type CountEntries = Record<string, CountEntry>;

const countedQuantitySchema = mixedQuantitySchema
  .extend({ units: z.custom<ItemUnits>() })
  .transform((values, context) =>
    parseMixedQuantity(values.units, values, context, { allowZero: true })
  );

export function parseEntry(units: ItemUnits, entry: CountEntry): z.ZodSafeParseResult<Quantity> {
  return countedQuantitySchema.safeParse({ ...entry, units });
}

/** Never negative, although a clock correction may move `now` before `entry.countedAt`. */
export function getEntryAgeMs(entry: CountEntry, now: Instant): number {
  return Math.max(0, Date.parse(now) - Date.parse(entry.countedAt));
}

export function isExpired(entry: CountEntry, now: Instant): boolean {
  return getEntryAgeMs(entry, now) > MAX_COUNT_LINE_AGE_MS;
}
