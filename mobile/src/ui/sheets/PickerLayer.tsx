// The full-window layer that holds a picker, above the sheet or screen that opened it.
import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

import { Toast } from '../feedback/Toast';
import { useToastStore } from '../feedback/toastStore';
import { useWindowCoverStore } from '../layout/windowCoverStore';
import { WindowOverlay } from '../layout/WindowOverlay';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

export function PickerLayer(props: Omit<ModalLayerProps, 'isActive'>): ReactElement {
  const { label, onShow, onRequestClose, children } = props;
  // Android shows a Modal in a window of its own, above the app's cover and toast.
  const hasOwnWindow = Platform.OS === 'android';
  const isHidden = useWindowCoverStore((state) => hasOwnWindow && state.isCovered);
  const toast = useToastStore((state) => (hasOwnWindow ? state.toast : null));

  // On iOS a Modal is a view controller. A share sheet or route that a selection opens would be
  // presented while that controller is being dismissed, and be lost with it.
  if (Platform.OS === 'ios') {
    return (
      <WindowOverlay isModal>
        <ModalLayer {...props} />
      </WindowOverlay>
    );
  }
  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={onShow}
      onRequestClose={onRequestClose}
    >
      {children}
      {toast && <Toast {...toast} />}
    </Modal>
  );
}
