// Renders the current toast above every screen and sheet. Mounted once, in the root layout.
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { WindowOverlay } from '../layout/WindowOverlay';
import { useHaptics } from '../theme/themeContext';
import { Toast } from './Toast';
import { useToastStore } from './toastStore';

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const playHaptic = useEffectEvent(useHaptics());
  useEffect(() => {
    if (!toast) return;
    playHaptic(toast.status);
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <WindowOverlay>
      <Toast {...toast} />
    </WindowOverlay>
  );
}
