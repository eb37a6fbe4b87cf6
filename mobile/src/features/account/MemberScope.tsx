// Mounted once per member on screen. It keeps their dialogs and toasts from reaching the next one.
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { hideToast, resolveConfirmation } from '@/ui';

function dismissFeedback(): void {
  hideToast();
  resolveConfirmation(false);
}

export function MemberScope({ children }: PropsWithChildren): ReactNode {
  useEffect(() => dismissFeedback, []);
  return children;
}
