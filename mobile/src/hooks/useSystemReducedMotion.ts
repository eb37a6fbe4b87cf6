import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// The setting is read asynchronously, so a store keeps it for the first render after a remount.
const useReducedMotionStore = create(() => false);

function setIsEnabled(isEnabled: boolean): void {
  useReducedMotionStore.setState(isEnabled);
}

/** Tracks the operating system's reduced-motion setting. */
export function useSystemReducedMotion(): boolean {
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return useReducedMotionStore();
}
