// Decides when the device locks: after a period without input, or a shorter one in the background.
import { MINUTE_MS } from '@loafbook/core/calendar';
import { AppState } from 'react-native';

export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
export const BACKGROUND_TIMEOUT_MS = MINUTE_MS;
const CHECK_INTERVAL_MS = 5000;

export interface IdleTimer {
  recordActivity(): void;
  stop(): void;
}

/** The wall clock can be set back and the monotonic one stops during sleep, so both are read. */
function startStopwatch(): () => number {
  const wallStart = Date.now();
  const monotonicStart = performance.now();
  return () => Math.max(Math.abs(Date.now() - wallStart), performance.now() - monotonicStart);
}

export function startIdleTimer(onTimeout: () => void): IdleTimer {
  let getIdleMs = startStopwatch();
  let getBackgroundMs: (() => number) | undefined;

  function checkTimeouts(): void {
    const backgroundMs = getBackgroundMs?.() ?? 0;
    if (getIdleMs() >= IDLE_TIMEOUT_MS || backgroundMs >= BACKGROUND_TIMEOUT_MS) onTimeout();
  }

  const interval = setInterval(checkTimeouts, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (appState) => {
    checkTimeouts();
    getBackgroundMs = appState === 'active' ? undefined : (getBackgroundMs ?? startStopwatch());
  });

  return {
    recordActivity() {
      // Input can arrive before the interval fires after sleep.
      checkTimeouts();
      getIdleMs = startStopwatch();
    },
    stop() {
      clearInterval(interval);
      subscription.remove();
    },
  };
}
