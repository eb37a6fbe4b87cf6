// The app's only text component. Its colour comes from the enclosing surface.
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextColor, TextVariant } from '@/theme';

import { createThemedStyles } from '../theme/styles';
import { useTextColors } from '../theme/themeContext';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const styles = useStyles();
  const textColors = useTextColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.base, styles[variant], { color: textColors[color], textAlign: align }, style]}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({ base: { flexShrink: 1 }, ...theme.typography }));
