// A picker for a filter. Its first option clears the filter.
import type { ReactElement } from 'react';

import { Picker, type PickerOption } from '@/ui';

const NO_FILTER = 'all';

export interface FilterSelection {
  label: string;
  /** Names the option that clears the filter. */
  allLabel: string;
  options: readonly PickerOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterPicker({
  label,
  allLabel,
  options,
  value,
  onChange,
  onClose,
}: FilterSelection & { onClose: () => void }): ReactElement {
  return (
    <Picker
      title={label}
      options={[{ value: NO_FILTER, label: allLabel }, ...options]}
      value={value ?? NO_FILTER}
      onChange={(selected) => onChange(selected === NO_FILTER ? undefined : selected)}
      onClose={onClose}
    />
  );
}
