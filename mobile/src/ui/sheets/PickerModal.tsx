// A panel for choosing a value, which covers the sheet or screen beneath it.
import { createContext, type ReactElement, use, useEffect } from 'react';

import { PickerLayer } from './PickerLayer';
import { type SheetContent, SheetFrame } from './SheetFrame';

/** Notifies the enclosing sheet, which leaves the accessibility tree while it is covered. */
export const PickerVisibilityContext = createContext<((isVisible: boolean) => void) | null>(null);

interface PickerModalProps extends SheetContent {
  onShow?: () => void;
  onClose: () => void;
}

export function PickerModal({ onShow, onClose, ...content }: PickerModalProps): ReactElement {
  const setIsVisible = use(PickerVisibilityContext);
  useEffect(() => {
    setIsVisible?.(true);
    return () => setIsVisible?.(false);
  }, [setIsVisible]);

  return (
    <PickerLayer label={content.title} onShow={onShow} onRequestClose={onClose}>
      <SheetFrame {...content} onRequestClose={onClose} />
    </PickerLayer>
  );
}
