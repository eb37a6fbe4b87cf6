// One active tab per browser profile, through Web Locks.
import type { RequestTabLock } from './tabLock.types';

const ACTIVE_LOCK_NAME = 'loafbook-active-tab';
const WRITER_LOCK_NAME = 'loafbook-writer';
const HANDOVER_TIMEOUT_MS = 10_000;

/**
 * Waits until the previously active tab has finished its writes, so that this one loads the whole
 * queue. A frozen tab never finishes, hence the timeout. Returns a function that releases the lock.
 */
function acquireWriterLock(): Promise<() => void> {
  const acquireLock = (options: LockOptions): Promise<() => void> =>
    new Promise((resolve, reject) => {
      navigator.locks
        .request(WRITER_LOCK_NAME, options, () => new Promise<void>((release) => resolve(release)))
        .catch(reject);
    });
  const signal = AbortSignal.timeout(HANDOVER_TIMEOUT_MS);
  return acquireLock({ signal }).catch(() => acquireLock({ steal: true }));
}

export const requestTabLock: RequestTabLock = (onChange) => {
  let pendingRequest: AbortController | undefined;

  /** The request is granted when the active tab closes. */
  function waitForLock(): Promise<void> {
    pendingRequest = new AbortController();
    requestLock({ signal: pendingRequest.signal });
    return onChange(false);
  }

  function requestLock(options: LockOptions): void {
    let writerLock: Promise<() => void> | undefined;
    navigator.locks
      .request(ACTIVE_LOCK_NAME, options, async (lock) => {
        if (!lock) return waitForLock();
        pendingRequest = undefined;
        writerLock = acquireWriterLock();
        await writerLock;
        void onChange(true);
        // The lock is held while this promise is pending, which is until the tab closes.
        return new Promise<void>(() => {});
      })
      // The request rejects when it is aborted, or when another tab steals the lock.
      .catch(async () => {
        const releaseWriterLock = await writerLock;
        if (releaseWriterLock) await waitForLock().finally(releaseWriterLock);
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
