// A filter chip that shows its value and opens a FilterPicker.
import { type ReactElement, useState } from 'react';

import { Chip, type IconName } from '@/ui';

import { FilterPicker, type FilterSelection } from './FilterPicker';

export function FilterChip({
  icon,
  ...selection
}: FilterSelection & { icon: IconName }): ReactElement {
  const { label, options, value } = selection;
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
      {isOpen && <FilterPicker {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
