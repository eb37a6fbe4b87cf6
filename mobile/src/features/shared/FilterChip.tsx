// A filter chip that shows its value and opens a picker, whose first option clears the filter.
import { type ReactElement, useState } from 'react';

import { Chip, type IconName, Picker, type PickerOption } from '@/ui';

const NO_FILTER = 'all';

interface FilterChipProps {
  label: string;
  /** Names the option that clears the filter. */
  allLabel: string;
  icon: IconName;
  options: readonly PickerOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterChip({
  label,
  allLabel,
  icon,
  options,
  value,
  onChange,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          title={label}
          options={[{ value: NO_FILTER, label: allLabel }, ...options]}
          value={value ?? NO_FILTER}
          onChange={(selected) => onChange(selected === NO_FILTER ? undefined : selected)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
