// A SelectField bound to a string value of a react-hook-form form.
import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import type { FormBinding } from './FormTextField';
import { SelectField, type PickerFieldProps } from './SelectField';

type FormSelectFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<PickerFieldProps<string>, 'value' | 'onChange' | 'ref'>;

export function FormSelectField<Values extends FieldValues, Output>({
  form,
  name,
  error,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          error={error ?? fieldState.error?.message}
        />
      )}
    />
  );
}
