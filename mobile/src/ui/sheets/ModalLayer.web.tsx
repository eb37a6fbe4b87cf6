// A full-window dialog layer. react-native-web's Modal traps focus and closes on Escape.
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './ModalLayer';

export function ModalLayer({
  label,
  isActive = true,
  ...modalProps
}: ModalLayerProps): ReactElement {
  return <Modal transparent aria-label={label} aria-hidden={!isActive} {...modalProps} />;
}
