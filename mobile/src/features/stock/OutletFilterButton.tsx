// Restricts the stock list to one outlet. Hidden when the bakery has only one.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';
import { IconButton, Picker } from '@/ui';

const ALL_OUTLETS = 'all';

interface OutletFilterButtonProps {
  /** Undefined means every outlet. */
  outletId: string | undefined;
  onChange: (outletId: string | undefined) => void;
}

export function OutletFilterButton({
  outletId,
  onChange,
}: OutletFilterButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const outlets = useOutlets();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (outlets.length < 2) return null;

  const label = t('stock.list.filterByOutlet');
  return (
    <>
      <IconButton
        icon="map-pin"
        shape="circle"
        label={label}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <Picker
          title={label}
          options={[
            { value: ALL_OUTLETS, label: t('stock.list.allOutlets') },
            ...outlets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={outletId ?? ALL_OUTLETS}
          onChange={(value) => onChange(value === ALL_OUTLETS ? undefined : value)}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
