// One listener for the whole document, so that no control or list row needs a handler of its own.
import { useEffect } from 'react';

import { findArrowTarget } from './findArrowTarget';
import { revealNeighbourCells, sortVirtualCells } from './virtualCells';

const NAVIGATION_KEY = /^(Tab|Arrow)/;

function handleKeyDown(event: KeyboardEvent): void {
  const { key, target, altKey, ctrlKey, metaKey } = event;
  if (!NAVIGATION_KEY.test(key) || altKey || ctrlKey || metaKey) return;
  if (!(target instanceof HTMLElement)) return;

  sortVirtualCells(target);
  const arrowTarget = findArrowTarget(target, key);
  if (arrowTarget) {
    // The key would also scroll.
    event.preventDefault();
    arrowTarget.focus();
    revealNeighbourCells(arrowTarget);
  } else if (key === 'Tab') {
    revealNeighbourCells(target);
  }
}

export function useKeyboardNavigation(): void {
  useEffect(() => {
    // The capture phase, because a TextInput stops the propagation of its key events.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
