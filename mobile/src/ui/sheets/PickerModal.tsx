// A panel for choosing a value, which covers the sheet or screen beneath it.
import { createContext, type ReactElement, use, useEffect } from 'react';
import { Modal, Platform } from 'react-native';

import { useWindowCoverStore } from '../layout/windowCoverStore';
import { type SheetContent, SheetFrame } from './SheetFrame';

/** Notifies the enclosing sheet, which leaves the accessibility tree while it is covered. */
export const PickerVisibilityContext = createContext<((isVisible: boolean) => void) | null>(null);

interface PickerModalProps extends SheetContent {
  onShow?: () => void;
  onClose: () => void;
}

export function PickerModal({ onShow, onClose, ...content }: PickerModalProps): ReactElement {
  const isCovered = useWindowCoverStore((state) => state.isCovered);
  const setIsVisible = use(PickerVisibilityContext);
  useEffect(() => {
    setIsVisible?.(true);
    return () => setIsVisible?.(false);
  }, [setIsVisible]);

  return (
    <Modal
      // Android shows a Modal in a window of its own, which would stay usable above the cover.
      visible={!isCovered || Platform.OS !== 'android'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={content.title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <SheetFrame {...content} onRequestClose={onClose} />
    </Modal>
  );
}
