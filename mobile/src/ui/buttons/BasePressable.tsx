// What every pressable shares: a role, a haptic, the disabled state and the double tap guard.
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import type { HapticEffect } from '@/device/haptics';

import { useHaptics } from '../theme/themeContext';
import { blockDoubleTap } from './DoubleTapGuard';
import { useSpaceKey } from './useSpaceKey';

export interface BasePressableProps extends Omit<PressableProps, 'onPress' | 'disabled'> {
  haptic: HapticEffect;
  onPress: () => void;
  isDisabled?: boolean;
  /** The second tap of a double tap reaches neither this control nor whatever replaces it. */
  isSingleTap?: boolean;
  ref?: Ref<View>;
}

export function BasePressable({
  haptic,
  onPress,
  isDisabled,
  isSingleTap,
  role = 'button',
  ref,
  ...pressableProps
}: BasePressableProps): ReactElement {
  const playHaptic = useHaptics();
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => viewRef.current as View, []);

  function handlePress(): void {
    if (isSingleTap && viewRef.current) blockDoubleTap(viewRef.current.getBoundingClientRect());
    playHaptic(haptic);
    onPress();
  }

  const spaceKeyProps = useSpaceKey(role !== 'button' && !isDisabled, handlePress);
  return (
    <Pressable
      {...pressableProps}
      {...spaceKeyProps}
      ref={viewRef}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
    />
  );
}
