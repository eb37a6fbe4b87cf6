import { useState } from 'react';

import { layout } from '@/theme';

/** Returns the FlashList props that mount rows beyond the viewport only once the user scrolls. */
export function useDrawDistance(): { drawDistance: number; onScroll: () => void } {
  const [drawDistance, setDrawDistance] = useState(0);
  return { drawDistance, onScroll: () => setDrawDistance(layout.listDrawDistance) };
}
