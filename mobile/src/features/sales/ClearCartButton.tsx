// Empties the cart at once and offers undo.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearCart, resumeSale } from '@/state/cart';
import { IconButton, showToast } from '@/ui';

export function ClearCartButton({ onCleared }: { onCleared?: () => void }): ReactElement {
  const { t } = useTranslation();

  function handlePress(): void {
    const clearedDraft = clearCart();
    showToast(t('sales.cart.cleared'), { onUndo: () => resumeSale(clearedDraft) });
    onCleared?.();
  }

  return (
    <IconButton shape="circle" icon="trash-2" label={t('sales.cart.clear')} onPress={handlePress} />
  );
}
