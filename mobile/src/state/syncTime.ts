// When this device last held everything that the server had. It survives a restart.
import { MINUTE_MS, toInstant, type Instant } from '@loafbook/core/calendar';
import { z } from 'zod';

import { defineMemberValue, useMemberValue } from './memberValues';
import type { PersistedValues } from './persistedValues';

const syncTimeValue = defineMemberValue('syncTime', z.iso.datetime().nullable(), null);

/** Rounds down to the minute, which limits storage writes to one per minute. */
export function saveSyncTime(memberValues: PersistedValues, now: Instant): void {
  const epochMs = Date.parse(now);
  const syncTime = toInstant(epochMs - (epochMs % MINUTE_MS));
  if (memberValues.getValue(syncTimeValue) !== syncTime)
    memberValues.updateValue(syncTimeValue, () => syncTime);
}

export function useSyncTime(): Instant | null {
  return useMemberValue(syncTimeValue);
}
