import { z } from 'zod';

import { getLocalDay, isValidTimeZone } from '../calendar';
import { omitUndefined } from '../collections';
import { LIMITS } from '../limits';
import { CURRENCIES } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { moneySchema, nameSchema, noteSchema, phoneSchema } from '../schemas';

export const updateBakery = defineRecord({
  permission: 'manageBakery',
  requiresCurrentAccess: true,
  schema: z
    .object({
      name: nameSchema,
      address: noteSchema.nullable(),
      phone: phoneSchema.nullable(),
      currency: z.enum(CURRENCIES),
      timeZone: nameSchema.refine(isValidTimeZone, 'Must be an IANA zone such as Africa/Lagos'),
      minMarginPercent: z.int().min(0).max(LIMITS.marginPercent),
      maxDiscountPercent: z.int().min(0).max(100),
      defaultCreditLimit: moneySchema,
      summaryHour: z.int().min(0).max(23).nullable(),
    })
    .partial(),

  checkAndMove({ books, bakery, at }, edit) {
    const updated = { ...bakery, ...omitUndefined(edit) };
    if (bakery.summaryHour === null && updated.summaryHour !== null) {
      updated.summaryStartDay = getLocalDay(at, updated.timeZone);
    }
    books.putRow('bakery', updated);
  },
});
