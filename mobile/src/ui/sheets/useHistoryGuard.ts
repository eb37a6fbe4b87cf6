import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Cancels the browser's back button and calls `onBack` instead. Requires the Navigation API. */
export function useHistoryGuard(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return undefined;

    function handleNavigate(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      handleBack();
    }
    window.navigation?.addEventListener('navigate', handleNavigate);
    return () => window.navigation?.removeEventListener('navigate', handleNavigate);
  }, [isEnabled]);
}
