// A full-window layer that cannot be dismissed. What it covers stays mounted.
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { ModalLayer } from '../sheets/ModalLayer';
import { useWindowCoverStore } from './windowCoverStore';
import { WindowOverlay } from './WindowOverlay';

export interface WindowCoverProps {
  label: string;
  /** Must be opaque and fill the window. */
  children: ReactNode;
}

export function WindowCover({ label, children }: WindowCoverProps): ReactElement {
  useEffect(() => {
    useWindowCoverStore.setState({ isCovered: true });
    return () => useWindowCoverStore.setState({ isCovered: false });
  }, []);
  return (
    <WindowOverlay isModal>
      <ModalLayer label={label} onRequestClose={BackHandler.exitApp}>
        {children}
      </ModalLayer>
    </WindowOverlay>
  );
}
