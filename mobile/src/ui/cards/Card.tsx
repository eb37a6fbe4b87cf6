// An outlined container. With `onPress` it gains a shadow and acts as a button.
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { SpacingName } from '@/theme';

import { RaisedPressable } from '../buttons/RaisedPressable';
import { gapStyles, paddingStyles } from '../layout/Column';
import { RaisedSurface, type RaisedSurfaceProps } from '../layout/RaisedSurface';

interface CardProps extends Pick<RaisedSurfaceProps, 'surface' | 'radius' | 'shadow' | 'children'> {
  gap?: SpacingName;
  padding?: SpacingName;
  onPress?: () => void;
  /** Names a static card as an accessibility group. A pressable card is named by its content. */
  groupLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  gap = 'xs',
  padding = 'md',
  onPress,
  groupLabel,
  style,
  ...surfaceProps
}: CardProps): ReactElement {
  const contentStyle = [gapStyles[gap], paddingStyles[padding]];
  if (onPress) {
    return (
      <RaisedPressable
        isSingleTap
        {...surfaceProps}
        onPress={onPress}
        style={style}
        contentStyle={contentStyle}
      />
    );
  }
  return (
    <View role={groupLabel ? 'group' : undefined} aria-label={groupLabel} style={style}>
      <RaisedSurface shadow="none" {...surfaceProps} contentStyle={contentStyle} />
    </View>
  );
}
