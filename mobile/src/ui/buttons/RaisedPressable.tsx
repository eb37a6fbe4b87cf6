// An outlined pressable that sinks onto its shadow while held.
// It allocates no animated values, so a grid of hundreds stays cheap.
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { opacities, radii } from '@/theme';

import { RaisedSurface, type RaisedSurfaceProps } from '../layout/RaisedSurface';
import { useHaptics } from '../theme/themeContext';
import type { FlatPressableProps } from './FlatPressable';

type RaisedPressableProps = FlatPressableProps & Omit<RaisedSurfaceProps, 'isPressed'>;

export function RaisedPressable({
  surface,
  radius = 'card',
  shadow,
  contentStyle,
  style,
  onPress,
  isDisabled,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      style={[{ borderRadius: radii[radius], opacity: isDisabled ? opacities.disabled : 1 }, style]}
    >
      {({ pressed }) => (
        <RaisedSurface
          surface={surface}
          radius={radius}
          shadow={isDisabled ? 'none' : shadow}
          contentStyle={contentStyle}
          isPressed={pressed}
        >
          {children}
        </RaisedSurface>
      )}
    </Pressable>
  );
}
