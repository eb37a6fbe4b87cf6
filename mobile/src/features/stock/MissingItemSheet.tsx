// Shown for a URL whose item is not in this device's books.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Sheet } from '@/ui';

export function MissingItemSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('stock.item.title')}>
      <Notice status="warning" message={t('stock.item.missing')} />
    </Sheet>
  );
}
