// An outlined pressable that sinks onto its shadow while held.
// It allocates no animated values, so a grid of hundreds stays cheap.
import type { ReactElement } from 'react';

import { opacities } from '@/theme';

import { cornerStyles, RaisedSurface, type RaisedSurfaceProps } from '../layout/RaisedSurface';
import { BasePressable } from './BasePressable';
import type { FlatPressableProps } from './FlatPressable';

type RaisedPressableProps = FlatPressableProps & Omit<RaisedSurfaceProps, 'isPressed'>;

export function RaisedPressable({
  surface,
  radius = 'card',
  shadow,
  contentStyle,
  style,
  isDisabled,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  return (
    <BasePressable
      {...pressableProps}
      haptic="tap"
      isDisabled={isDisabled}
      style={[cornerStyles[radius], isDisabled && { opacity: opacities.disabled }, style]}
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
    </BasePressable>
  );
}
