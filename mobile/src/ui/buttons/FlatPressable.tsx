// A pressable with no surface of its own, which dims while held.
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/theme';

import { useHaptics } from '../theme/themeContext';

export interface FlatPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

export function FlatPressable({
  onPress,
  isDisabled,
  style,
  ...pressableProps
}: FlatPressableProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('select');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
