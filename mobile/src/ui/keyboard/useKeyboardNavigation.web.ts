// One listener for the whole document, so that no control or list row needs a handler of its own.
import { useEffect } from 'react';

import { undoToast } from '../feedback/toastStore';
import { findArrowTarget } from './findArrowTarget';
import { findWrapTarget } from './findWrapTarget';
import { revealNeighbourCells, sortVirtualCells } from './virtualCells';

/** WindowCover makes everything beneath it inert. */
function isWindowCovered(): boolean {
  return document.querySelector('body > [inert]') !== null;
}

function moveFocus(event: KeyboardEvent, nextElement: HTMLElement | undefined): void {
  if (!nextElement) return;
  event.preventDefault();
  nextElement.focus();
  revealNeighbourCells(nextElement);
}

function handleKeyDown(event: KeyboardEvent): void {
  // Chromium's autofill dispatches a keydown event without a key.
  const { key = '', target, altKey, ctrlKey, metaKey, shiftKey } = event;
  if (!(target instanceof HTMLElement) || altKey) return;

  if (ctrlKey || metaKey) {
    // A toast's undo button is outside a sheet's focus trap, and expires within seconds.
    if (key === 'z' && !target.matches('input, textarea') && !isWindowCovered()) undoToast();
  } else if (key === 'Tab') {
    sortVirtualCells(target);
    revealNeighbourCells(target);
    if (shiftKey) moveFocus(event, findWrapTarget(target));
  } else if (key.startsWith('Arrow')) {
    sortVirtualCells(target);
    moveFocus(event, findArrowTarget(target, key));
  }
}

export function useKeyboardNavigation(): void {
  useEffect(() => {
    // The capture phase, because a TextInput stops the propagation of its key events.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
