// Filters a screen by outlet from its header, which saves the row that a chip would take.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';
import type { Action } from '@/ui';

import { FilterPicker } from './FilterPicker';
import type { OutletChipProps } from './OutletChip';

/** Empty when the member has only one outlet. */
interface OutletHeader {
  /** For the overline. */
  outletLabel?: string;
  titleAction?: Action;
  /** To render in the body. */
  outletPicker?: ReactNode;
}

export function useOutletHeader({ outletId, onChange }: OutletChipProps): OutletHeader {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = useOutlets().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return {};

  const label = t('stock.list.outlet');
  const allLabel = t('stock.list.allOutlets');
  return {
    outletLabel: options.find(({ value }) => value === outletId)?.label ?? allLabel,
    titleAction: { label: t('sales.till.changeOutlet'), onPress: () => setIsOpen(true) },
    outletPicker: isOpen && (
      <FilterPicker
        label={label}
        allLabel={allLabel}
        options={options}
        value={outletId}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
