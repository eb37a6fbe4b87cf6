// Switches the outlet that the till sells from. Hidden when the member has only one.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setCartFailure } from '@/state/cart';
import { setWorkingOutlet, useOutlets, useWorkingOutlet } from '@/state/outlets';
import { IconButton, Picker } from '@/ui';

function switchOutlet(outletId: string): void {
  setWorkingOutlet(outletId);
  setCartFailure(null);
}

export function OutletButton(): ReactElement | null {
  const { t } = useTranslation();
  const options = useOutlets().map(({ id, name }) => ({ value: id, label: name }));
  const outletId = useWorkingOutlet()?.id;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (options.length < 2) return null;

  const label = t('sales.till.changeOutlet');
  return (
    <>
      <IconButton icon="map-pin" label={label} onPress={() => setIsPickerVisible(true)} />
      {isPickerVisible && (
        <Picker
          title={label}
          options={options}
          value={outletId}
          onChange={switchOutlet}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
