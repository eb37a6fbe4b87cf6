// Parks the sale in progress, so that the next buyer can be served.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnits, parkSale, useCart } from '@/state/cart';
import { IconButton, showToast } from '@/ui';

export function ParkSaleButton({ onParked }: { onParked?: () => void }): ReactElement {
  const { t } = useTranslation();
  const canPark = useCart(hasUnits);

  function handlePress(): void {
    parkSale();
    showToast(t('sales.parked.done'));
    onParked?.();
  }

  return (
    <IconButton
      shape="circle"
      icon="pause"
      label={t('sales.parked.park')}
      isDisabled={!canPark}
      onPress={handlePress}
    />
  );
}
