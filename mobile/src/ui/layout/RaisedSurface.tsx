// An outlined surface over a solid shadow, filling its parent view.
// The shadow is a sibling view because Android blurs its native shadows.
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  borderWidths,
  opacities,
  radii,
  type RadiusName,
  type ShadowName,
  shadows,
  type SurfaceName,
} from '@/theme';

import { createThemedStyles, createTokenStyles } from '../theme/styles';
import { useTheme } from '../theme/themeContext';
import { Surface } from './Surface';

export const cornerStyles = createTokenStyles(radii, (borderRadius) => ({ borderRadius }));
const shadowOpacityStyles = createTokenStyles(shadows, ({ opacity }) => ({ opacity }));
const shadowOffsetStyles = createTokenStyles(shadows, ({ offset }) => ({
  transform: [{ translateX: offset }, { translateY: offset }],
}));

export interface RaisedSurfaceProps {
  surface?: SurfaceName;
  radius?: RadiusName;
  shadow?: ShadowName | 'none';
  isPressed?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RaisedSurface({
  surface = 'card',
  radius = 'card',
  shadow = 'card',
  isPressed,
  contentStyle,
  children,
}: RaisedSurfaceProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const corners = cornerStyles[radius];
  const hasShadow = !isDark && shadow !== 'none';
  const pressedStyle = hasShadow ? shadowOffsetStyles[shadow] : styles.dimmed;
  return (
    <>
      {hasShadow && (
        <View
          style={[styles.shadow, corners, shadowOffsetStyles[shadow], shadowOpacityStyles[shadow]]}
        />
      )}
      <Surface
        name={surface}
        style={[styles.content, corners, contentStyle, isPressed && pressedStyle]}
      >
        {children}
      </Surface>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shadow: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.outline,
  },
  content: { flexGrow: 1, borderWidth: borderWidths.strong, borderColor: colors.outline },
  dimmed: { opacity: opacities.pressed },
}));
