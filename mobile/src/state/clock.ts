// The time that screens show.
import { MINUTE_MS, type Instant } from '@loafbook/core/calendar';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import { use, useEffect, useState } from 'react';

import { UpdateGateContext } from './updateGate';
import { getWorkspace, workspaceStore } from './workspace';

const REFRESH_INTERVAL_MS = MINUTE_MS / 2;

/** Returns the current time, corrected for a wrong device clock. Use it instead of `Date.now`. */
export function getCurrentTime(): Instant {
  return getWorkspace().engine.clock.getTime();
}

/** A queued record's `at` is by the device's clock. Times in rows are already corrected. */
export function getQueuedRecordTime(record: RecordEnvelope): Instant {
  return getWorkspace().engine.clock.correctTime(record.at);
}

/** The workspace changes with the clock offset, because the queue is then replayed. */
export function subscribeToTime(listener: () => void): () => void {
  const interval = setInterval(listener, REFRESH_INTERVAL_MS);
  const unsubscribe = workspaceStore.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** Returns the current time, refreshed often enough for figures in whole minutes. */
export function useCurrentTime(): Instant {
  const [now, setNow] = useState(getCurrentTime);
  const gate = use(UpdateGateContext);
  useEffect(() => gate.subscribeToStore(subscribeToTime, () => setNow(getCurrentTime())), [gate]);
  return now;
}
