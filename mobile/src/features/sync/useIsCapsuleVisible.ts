// Keeps the capsule from flickering with every sale.
import { useEffect, useState } from 'react';

import type { SyncStatus } from '@/state/syncStatus';

/** A queue that empties within this time never shows the capsule. */
export const SHOW_DELAY_MS = 3000;
/** Spans the gap between two sales on a slow or intermittent network. */
export const HIDE_DELAY_MS = 10_000;

export function useIsCapsuleVisible(status: SyncStatus): boolean {
  const hasProblem =
    !status.isOnline ||
    status.failedCount > 0 ||
    status.isStorageFailing ||
    status.recoveryStatus !== null ||
    status.clockOffsetMs !== 0;
  const isActive = hasProblem || status.pendingCount > 0;
  const [isVisible, setIsVisible] = useState(hasProblem);
  if (hasProblem && !isVisible) setIsVisible(true);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsVisible(isActive),
      isActive ? SHOW_DELAY_MS : HIDE_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [isActive]);

  return isVisible;
}
