// The app's only text component. Its colour comes from the enclosing surface.
import { memo, type ReactElement, type Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { fonts, type TextColor, type TextColors, type TextVariant } from '@/theme';

import { createThemedStyles, createTokenStyles } from '../theme/styles';
import { useTextColors, useTheme } from '../theme/themeContext';

const COMBINING_MARK = /[\u0300-\u036f]/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

const colorStyleCache = new WeakMap<TextColors, Record<TextColor, TextStyle>>();

function getColorStyles(textColors: TextColors): Record<TextColor, TextStyle> {
  let colorStyles = colorStyleCache.get(textColors);
  if (!colorStyles) {
    colorStyles = createTokenStyles(textColors, (color) => ({ color }));
    colorStyleCache.set(textColors, colorStyles);
  }
  return colorStyles;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const styles = useStyles();
  const textColors = useTextColors();
  const { typography } = useTheme();
  const { children } = textProps;
  // The title typeface draws a combining tone mark, as in the Yoruba "ẹ̀", over the next letter.
  const needsTextFont =
    typography[variant].fontFamily === fonts.title &&
    typeof children === 'string' &&
    COMBINING_MARK.test(children);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        needsTextFont && styles.textFont,
        getColorStyles(textColors)[color],
        align && styles[align],
        style,
      ]}
    />
  );
});

const useStyles = createThemedStyles((theme) => ({
  base: { flexShrink: 1 },
  textFont: { fontFamily: fonts.extraBold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  ...theme.typography,
}));
