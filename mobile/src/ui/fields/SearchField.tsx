// A pill-shaped search input with a clear button.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { Icon } from '../text/Icon';
import { selectStyles } from '../theme/styles';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { useFieldStyles } from './fieldStyles';

interface SearchFieldProps extends Pick<
  BaseInputProps,
  'autoFocus' | 'blurOnSubmit' | 'onSubmitEditing' | 'ref'
> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Surface
      name="card"
      style={selectStyles(styles, 'frame', { search: true, focused: isFocused })}
    >
      <Icon name="search" color="secondary" />
      <BaseInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        variant="bodyLarge"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <FlatPressable
          aria-label={t('common.search.clear')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="x" color="secondary" />
        </FlatPressable>
      )}
    </Surface>
  );
}
