// Draws its children above every screen and sheet, without blocking touches around them.
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Confines VoiceOver to the children. */
  isModal?: boolean;
  children: ReactNode;
}

export function WindowOverlay({ isModal = false, children }: WindowOverlayProps): ReactNode {
  // Only iOS presents modal routes outside the root view.
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
