// Limits per email or account. They are counted in the store, so they hold across processes.
import { MINUTE_MS, toInstant } from '@loafbook/core/calendar';

import { ApiError } from '../http/apiError';
import type { Services } from '../services';

export interface RateLimit {
  /** What is counted, in the plural. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one use by `subject`, and throws once that exceeds the limit. */
export async function enforceRateLimit(
  { store, clock }: Services,
  { name, maxCount, windowMs }: RateLimit,
  subject: string
): Promise<void> {
  const now = clock.now();
  const key = `${name}:${windowMs}:${subject}`;
  const count = await store.accounts.incrementCounter(
    key,
    toInstant(now),
    toInstant(now + windowMs)
  );
  if (count > maxCount) {
    const message = `The limit is ${maxCount} ${name} in ${windowMs / MINUTE_MS} minutes`;
    throw new ApiError('rate_limited', message);
  }
}
