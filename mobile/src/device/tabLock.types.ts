/** The exclusive right to write the queue and the cache. */
export interface TabLock {
  /** Takes the lock from the tab that holds it. */
  takeOver(): void;
}

/**
 * Calls `onChange` with the initial state, then whenever this tab gains or loses the lock. After a
 * loss, `onChange` must resolve once this tab has stopped writing: the next holder waits for that.
 */
export type RequestTabLock = (onChange: (isHeld: boolean) => Promise<void>) => TabLock;
