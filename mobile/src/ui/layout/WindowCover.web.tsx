// A full-window layer that cannot be dismissed. What it covers stays mounted, hidden and inert.
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import type { WindowCoverProps } from './WindowCover';

function setSiblingsHidden(cover: unknown, isHidden: boolean): void {
  for (const element of document.querySelectorAll<HTMLElement>('body > div')) {
    if (element === cover) continue;
    element.inert = isHidden;
    element.style.visibility = isHidden ? 'hidden' : '';
  }
}

/** react-native-web closes its top Modal on Escape, wherever the focus is. */
function blockEscape(event: KeyboardEvent): void {
  if (event.key === 'Escape') event.stopPropagation();
}

export function WindowCover({ label, children }: WindowCoverProps): ReactElement {
  const coverRef = useRef<View>(null);

  useLayoutEffect(() => {
    const cover = coverRef.current;
    setSiblingsHidden(cover, true);
    // Each sheet is a portal of its own, and one opened by URL mounts after the cover.
    const observer = new MutationObserver(() => setSiblingsHidden(cover, true));
    observer.observe(document.body, { childList: true });
    window.addEventListener('keyup', blockEscape, true);
    return () => {
      window.removeEventListener('keyup', blockEscape, true);
      observer.disconnect();
      setSiblingsHidden(cover, false);
    };
  }, []);

  return createPortal(
    <View
      ref={coverRef}
      role="dialog"
      aria-modal
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      {children}
    </View>,
    document.body
  );
}

// Above WindowOverlay.
const styles = StyleSheet.create({ cover: { zIndex: 10_001 } });
