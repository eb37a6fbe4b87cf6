// Draws its children above every screen and sheet, without blocking touches around them.
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export function WindowOverlay({ children }: PropsWithChildren): ReactNode {
  // Only iOS presents modal routes outside the root view.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{children}</FullWindowOverlay> : children;
}
