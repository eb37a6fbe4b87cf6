// An invisible view that briefly absorbs touches in one area of the window. Mounted once.
import { type ReactElement, useEffect } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { create } from 'zustand';

import { WindowOverlay } from '../layout/WindowOverlay';

const DOUBLE_TAP_TIMEOUT_MS = 500;

const useGuardStore = create<{ area: LayoutRectangle | null }>(() => ({ area: null }));

/** `area` is in window coordinates. */
export function blockDoubleTap(area: LayoutRectangle): void {
  useGuardStore.setState({ area });
}

export function DoubleTapGuard(): ReactElement | null {
  const area = useGuardStore((state) => state.area);

  // The timeout starts after the render that the tap caused, so a slow render does not use it up.
  useEffect(() => {
    if (!area) return undefined;
    const timer = setTimeout(() => useGuardStore.setState({ area: null }), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [area]);

  if (!area) return null;
  const { x: left, y: top, width, height } = area;
  return (
    <WindowOverlay>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        style={{ position: 'absolute', left, top, width, height, pointerEvents: 'auto' }}
      />
    </WindowOverlay>
  );
}
