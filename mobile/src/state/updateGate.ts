// Holds back store notifications from a screen that is mounted but hidden, so that it does no work.
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

type Listener = () => void;
/** Returns the unsubscriber. */
type Subscribe = (listener: Listener) => () => void;

export class UpdateGate {
  private isPaused = false;
  private readonly pendingListeners = new Set<Listener>();
  private readonly resumeListeners = new Set<Listener>();

  /** However many notifications arrive during a pause, `listener` is called once when it ends. */
  subscribeToStore(subscribe: Subscribe, listener: Listener): () => void {
    const unsubscribe = subscribe(() => {
      if (this.isPaused) this.pendingListeners.add(listener);
      else listener();
    });
    return () => {
      unsubscribe();
      this.pendingListeners.delete(listener);
    };
  }

  subscribeToResume(listener: Listener): () => void {
    this.resumeListeners.add(listener);
    return () => this.resumeListeners.delete(listener);
  }

  pauseUpdates(): void {
    this.isPaused = true;
  }

  resumeUpdates(): void {
    if (!this.isPaused) return;
    this.isPaused = false;
    const listeners = [...this.pendingListeners, ...this.resumeListeners];
    this.pendingListeners.clear();
    for (const listener of listeners) listener();
  }
}

/** The default gate, outside the tabs, is never paused. */
export const UpdateGateContext = createContext(new UpdateGate());

/** Follows the gate in a deferred render, for subscriptions that are configured while rendering. */
export const IsPausedContext = createContext(false);

/** `useSyncExternalStore` through the enclosing gate. `subscribe` must have a stable identity. */
export function useGatedStore<Value>(subscribe: Subscribe, getValue: () => Value): Value {
  const gate = use(UpdateGateContext);
  const subscribeThroughGate = useCallback(
    (listener: Listener) => gate.subscribeToStore(subscribe, listener),
    [gate, subscribe]
  );
  return useSyncExternalStore(subscribeThroughGate, getValue);
}
