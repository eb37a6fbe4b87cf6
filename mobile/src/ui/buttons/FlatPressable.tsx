// A pressable with no surface of its own, which dims while held.
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacities } from '@/theme';

import { BasePressable, type BasePressableProps } from './BasePressable';

export interface FlatPressableProps extends Omit<
  BasePressableProps,
  'haptic' | 'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FlatPressable({
  isDisabled,
  style,
  ...pressableProps
}: FlatPressableProps): ReactElement {
  return (
    <BasePressable
      {...pressableProps}
      haptic="select"
      isDisabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
