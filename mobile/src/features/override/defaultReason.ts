import { z } from 'zod';

import type { OverrideRequest } from './overrideRequest';

const reasonHolderSchema = z.object({ reason: z.string() });
const discountedSaleSchema = z.object({ discount: reasonHolderSchema });

/** Returns the reason already typed for a cancellation or discount, if that is the only refusal. */
export function getDefaultReason({ record, refusals }: OverrideRequest): string | undefined {
  if (refusals.every(({ code }) => code === 'cancel_needs_manager'))
    return reasonHolderSchema.safeParse(record.data).data?.reason;
  if (refusals.every(({ code }) => code === 'discount_over_limit'))
    return discountedSaleSchema.safeParse(record.data).data?.discount.reason;
  return undefined;
}
