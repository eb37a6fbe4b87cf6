// Draws its children above every screen and sheet, without blocking clicks around them.
import type { PropsWithChildren, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

export function WindowOverlay({ children }: PropsWithChildren): ReactNode {
  return createPortal(<View style={styles.overlay}>{children}</View>, document.body);
}

const styles = StyleSheet.create({
  // react-native-web's Modal has a z-index of 9999.
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 10_000,
    pointerEvents: 'box-none',
  },
});
