/** The exclusive right to write the queue and the cache. */
export interface TabLock {
  /** Takes the lock from the tab that holds it. */
  takeOver(): void;
}

/** Calls `onChange` with the initial state, then whenever this tab gains or loses the lock. */
export type RequestTabLock = (onChange: (isHeld: boolean) => void) => TabLock;
