// A full-window dialog layer that handles Android's back button.
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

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
