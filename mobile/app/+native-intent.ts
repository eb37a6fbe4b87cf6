// Phones ignore links from other apps: iOS would present a linked sheet above the lock screen.
import type { NativeIntent } from 'expo-router';

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ initial }) =>
  initial ? '/' : null;
