// Switches the outlet that the till sells from.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setCartFailure } from '@/state/cart';
import { setWorkingOutlet, useOutlets, useWorkingOutlet } from '@/state/outlets';
import { Picker } from '@/ui';

function switchOutlet(outletId: string): void {
  setWorkingOutlet(outletId);
  setCartFailure(null);
}

export function TillOutletPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const options = useOutlets('counter').map(({ id, name }) => ({ value: id, label: name }));
  const outletId = useWorkingOutlet('counter')?.id;
  return (
    <Picker
      title={t('sales.till.changeOutlet')}
      options={options}
      value={outletId}
      onChange={switchOutlet}
      onClose={onClose}
    />
  );
}
