// A full-window dialog layer. react-native-web's Modal traps focus and closes on Escape.
import { type ReactElement, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './ModalLayer';

export function ModalLayer({
  label,
  isActive = true,
  onShow,
  ...modalProps
}: ModalLayerProps): ReactElement {
  // Deferred by one render, because until then the dialog beneath still traps focus.
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (isShown) onShow?.();
  }, [isShown, onShow]);

  return (
    <Modal
      transparent
      aria-label={label}
      aria-hidden={!isActive}
      onShow={() => setIsShown(true)}
      {...modalProps}
    />
  );
}
