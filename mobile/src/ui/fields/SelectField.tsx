// A field that shows the selected option and opens a Picker.
import { type ReactElement, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, type View } from 'react-native';

import { radii } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Column } from '../layout/Column';
import { Surface } from '../layout/Surface';
import { Picker, type PickerSelection } from '../sheets/Picker';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { selectStyles } from '../theme/styles';
import { SurfaceContext } from '../theme/themeContext';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';

export interface PickerFieldProps<Value> extends FieldProps, PickerSelection<Value> {
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  /** Lets a caller with many options build them only when they are needed. */
  onOpen?: () => void;
  ref?: Ref<View>;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  addAction,
  placeholder,
  icon,
  isDisabled,
  onOpen,
  ref,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const surface = use(SurfaceContext) === 'card' ? 'page' : 'card';
  const selectedOption = options.find((option) => option.value === value);

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen?.();
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <FlatPressable
        ref={ref}
        role="combobox"
        isSingleTap
        aria-label={fieldProps.label}
        aria-expanded={isOpen}
        // ARIA forbids this attribute on a combobox, whose value a browser reads from its text.
        aria-valuetext={Platform.OS === 'web' ? undefined : selectedOption?.label}
        isDisabled={isDisabled}
        onPress={openPicker}
        style={{ borderRadius: radii.field }}
      >
        <Surface
          name={surface}
          style={selectStyles(styles, 'frame', { invalid: fieldProps.error })}
        >
          {icon && <Icon name={icon} />}
          <Column flex={1}>
            <Text
              variant={selectedOption ? 'rowTitle' : 'bodyLarge'}
              color={selectedOption ? 'primary' : 'tertiary'}
              numberOfLines={2}
            >
              {selectedOption?.label ?? placeholder ?? t('common.picker.placeholder')}
            </Text>
          </Column>
          <Icon name="chevron-down" />
        </Surface>
      </FlatPressable>
      {isOpen && (
        <Picker
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          addAction={addAction}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
