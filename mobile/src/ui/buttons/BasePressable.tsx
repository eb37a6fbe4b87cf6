// What every pressable shares: the button role, a haptic and the disabled state.
import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import type { HapticName } from '@/device/haptics';

import { useHaptics } from '../theme/themeContext';

export interface BasePressableProps extends Omit<PressableProps, 'onPress' | 'disabled'> {
  haptic: HapticName;
  onPress: () => void;
  isDisabled?: boolean;
  ref?: Ref<View>;
}

export function BasePressable({
  haptic,
  onPress,
  isDisabled,
  ...pressableProps
}: BasePressableProps): ReactElement {
  const playHaptic = useHaptics();

  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable role="button" {...pressableProps} disabled={isDisabled} onPress={handlePress} />
  );
}
