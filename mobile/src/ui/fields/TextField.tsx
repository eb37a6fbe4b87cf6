// A labelled text input with an optional prefix, suffix, hint and error.
import { type ReactElement, use, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { Surface } from '../layout/Surface';
import { Text } from '../text/Text';
import { selectStyles } from '../theme/styles';
import { SurfaceContext } from '../theme/themeContext';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';

const KEYPADS = {
  text: { inputMode: 'text' },
  name: { inputMode: 'text', autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<BaseInputProps, 'variant' | 'style'> {
  keypad?: keyof typeof KEYPADS;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  width,
  keypad = 'text',
  prefix,
  suffix,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const surface = use(SurfaceContext) === 'card' ? 'page' : 'card';
  const variant = keypad === 'integer' || keypad === 'decimal' ? 'figureMedium' : 'bodyLarge';
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      flex={flex}
      width={width}
    >
      <Surface
        name={surface}
        style={selectStyles(styles, 'frame', { focused: isFocused, invalid: error })}
      >
        {prefix ? (
          <Text variant={variant} color="tertiary">
            {prefix}
          </Text>
        ) : null}
        <BaseInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          {...KEYPADS[keypad]}
          {...inputProps}
          variant={variant}
          style={[inputProps.multiline && styles.multiline, { textAlign }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text variant="bodyBold" color="tertiary" numberOfLines={1}>
            {suffix}
          </Text>
        ) : null}
      </Surface>
    </Field>
  );
}
