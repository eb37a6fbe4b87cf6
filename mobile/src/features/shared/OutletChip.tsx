// A filter chip for one outlet. Hidden when the member has only one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';

import { FilterChip } from './FilterChip';

export interface OutletChipProps {
  /** Undefined means every outlet. */
  outletId: string | undefined;
  onChange: (outletId: string | undefined) => void;
}

export function OutletChip({ outletId, onChange }: OutletChipProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useOutlets().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return null;
  return (
    <FilterChip
      icon="map-pin"
      label={t('stock.list.outlet')}
      allLabel={t('stock.list.allOutlets')}
      options={options}
      value={outletId}
      onChange={onChange}
    />
  );
}
