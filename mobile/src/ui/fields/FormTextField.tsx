// A TextField bound to a string value of a react-hook-form form.
import type { ReactElement } from 'react';
import { Controller, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    FormBinding<Values, Output>,
    Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  /** The field that the keyboard's next key focuses. */
  nextName?: FieldPath<Values>;
  /** A field that is validated again whenever this one is. */
  dependentName?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  dependentName,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const nextKeyProps: TextInputProps = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { enterKeyHint: 'done' };
  return (
    <Controller
      control={form.control}
      name={name}
      rules={{ deps: dependentName }}
      render={({ field, fieldState }) => (
        <TextField
          {...nextKeyProps}
          {...fieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error ?? fieldState.error?.message}
        />
      )}
    />
  );
}
