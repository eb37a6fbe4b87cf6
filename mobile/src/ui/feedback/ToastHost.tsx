// Renders the current toast above every screen and sheet. Mounted once, in the root layout.
import type { ReactElement } from 'react';

import { WindowOverlay } from '../layout/WindowOverlay';
import { Toast } from './Toast';
import { useToastStore } from './toastStore';

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <WindowOverlay>
      <Toast {...toast} />
    </WindowOverlay>
  );
}
