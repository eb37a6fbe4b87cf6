// A full-window dialog layer that handles Android's back button.
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface ModalLayerProps {
  label: string;
  onShow?: () => void;
  /** False while another layer covers this one. */
  isActive?: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

export function ModalLayer({
  label,
  onShow,
  isActive = true,
  onRequestClose,
  children,
}: ModalLayerProps): ReactElement {
  // A covered input would keep the focus, and its keyboard would hide the layer's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    onShow?.();
  }, [onShow]);

  const handleBackPress = useEffectEvent(() => {
    if (isActive) onRequestClose();
    return isActive;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isActive}
      aria-hidden={!isActive}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
