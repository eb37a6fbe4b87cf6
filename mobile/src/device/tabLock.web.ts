// One active tab per browser profile, through Web Locks.
import type { RequestTabLock } from './tabLock.types';

const LOCK_NAME = 'loafbook-active-tab';

export const requestTabLock: RequestTabLock = (onChange) => {
  let pendingRequest: AbortController | undefined;

  /** The request is granted when the active tab closes. */
  function waitForLock(): void {
    onChange(false);
    pendingRequest = new AbortController();
    requestLock({ signal: pendingRequest.signal });
  }

  function requestLock(options: LockOptions): void {
    let wasGranted = false;
    navigator.locks
      .request(LOCK_NAME, options, async (lock) => {
        if (!lock) return waitForLock();
        wasGranted = true;
        pendingRequest = undefined;
        onChange(true);
        // The lock is held while this promise is pending, which is until the tab closes.
        return new Promise<void>(() => {});
      })
      // The request rejects when it is aborted, or when another tab steals the lock.
      .catch(() => {
        if (wasGranted) waitForLock();
      });
  }

  requestLock({ ifAvailable: true });
  return {
    takeOver() {
      if (!pendingRequest) return;
      pendingRequest.abort();
      pendingRequest = undefined;
      requestLock({ steal: true });
    },
  };
};
