// The unframed text input inside every field.
import { type ReactElement, type Ref, use } from 'react';
import type { TextInput, TextInputChangeEvent, TextInputProps } from 'react-native';

import type { TextVariant } from '@/theme';

import { useTextColors, useTheme } from '../theme/themeContext';
import { useFieldStyles } from './fieldStyles';
import { InputComponentContext } from './InputComponentContext';
import { TypingListenerContext } from './TypingListenerContext';

export interface BaseInputProps extends TextInputProps {
  variant: TextVariant;
  ref?: Ref<TextInput>;
}

export function BaseInput({
  variant,
  style,
  onChange,
  ...inputProps
}: BaseInputProps): ReactElement {
  const { Input } = use(InputComponentContext);
  const typingListener = use(TypingListenerContext);
  const styles = useFieldStyles();
  const textColors = useTextColors();
  const { typography, isDark } = useTheme();
  // lineHeight is left out because it misaligns single-line inputs on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <Input
      placeholderTextColor={textColors.tertiary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      onChange={(event: TextInputChangeEvent) => {
        typingListener?.();
        onChange?.(event);
      }}
      style={[styles.input, { fontFamily, fontSize, color: textColors.primary }, style]}
    />
  );
}
