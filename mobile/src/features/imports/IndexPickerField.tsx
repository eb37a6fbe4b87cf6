// A picker whose value is the index of a worksheet, row or column.
import type { ReactElement } from 'react';

import { SelectField } from '@/ui';

interface IndexPickerFieldProps {
  label: string;
  hint?: string;
  error?: string;
  options: { value: number; label: string; description?: string }[];
  value: number | null;
  onChange: (index: number) => void;
}

export function IndexPickerField({
  options,
  value,
  onChange,
  ...fieldProps
}: IndexPickerFieldProps): ReactElement {
  return (
    <SelectField
      {...fieldProps}
      options={options.map((option) => ({ ...option, value: String(option.value) }))}
      value={value?.toString()}
      onChange={(index) => onChange(Number(index))}
    />
  );
}
