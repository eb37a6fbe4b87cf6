import { type RefObject, useEffect, useEffectEvent } from 'react';
import { Platform, type View } from 'react-native';

export const DELETE_KEY = 'Backspace';

/** In a browser, passes typed digits and Backspace to `onKey` while the pad is not covered. */
export function usePinKeys(padRef: RefObject<View | null>, onKey: (key: string) => void): void {
  const handleKey = useEffectEvent(onKey);
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;

    function handleKeyDown(event: KeyboardEvent): void {
      const pad = padRef.current as HTMLElement | null;
      if (!pad || pad.closest('[inert], [aria-hidden="true"]')) return;
      if (event.target instanceof Element && event.target.matches('input, textarea')) return;
      if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
      if (event.key === DELETE_KEY || /^\d$/.test(event.key)) handleKey(event.key);
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [padRef]);
}
