// react-native-web presses on Space only when the role is "button".
import type { KeyboardEvent } from 'react';

export function useSpaceKey(isEnabled: boolean, onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (!isEnabled || event.key !== ' ' || event.target !== event.currentTarget) return;
      // Space would also scroll the page.
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
