import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', listener);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** Whether a phone's soft keyboard is open. Always false in a browser. */
export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
