import { MINUTE_MS, toInstant, type Instant } from '@loafbook/core/calendar';
import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = MINUTE_MS / 2;

/** Returns the current time, refreshed often enough for figures in whole minutes. */
export function useNow(): Instant {
  const [epochMs, setEpochMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setEpochMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return toInstant(epochMs);
}
