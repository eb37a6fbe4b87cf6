import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { lockDevice } from '@/state/session';

import { type IdleTimer, startIdleTimer } from './idleTimer';

const BROWSER_INPUT_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

/** Locks the device when it is idle. Returns a function to call at each touch or typed character. */
export function useAutoLock(isEnabled: boolean): () => void {
  const timerRef = useRef<IdleTimer>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = startIdleTimer(lockDevice);
    timerRef.current = timer;
    const subscription = new AbortController();
    if (Platform.OS === 'web') {
      const options = { capture: true, passive: true, signal: subscription.signal };
      for (const type of BROWSER_INPUT_EVENTS) {
        window.addEventListener(type, timer.recordActivity, options);
      }
    }
    return () => {
      subscription.abort();
      timer.stop();
      timerRef.current = null;
    };
  }, [isEnabled]);

  return useCallback(() => timerRef.current?.recordActivity(), []);
}
