// What the cart and pay sheets show when they are opened by URL with an empty cart.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet } from '@/ui';

import { returnToTill } from './returnToTill';

export function EmptyCartSheet({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      <EmptyState
        title={t('sales.cart.empty')}
        message={t('sales.cart.hint')}
        action={{ label: t('sales.till.open'), onPress: returnToTill }}
      />
    </Sheet>
  );
}
