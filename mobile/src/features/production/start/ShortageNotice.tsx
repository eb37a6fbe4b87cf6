// States how much of each ingredient is missing, and what the member can do about it.
import type { Requirement } from '@loafbook/core/production/runPlan';
import { formatQuantity } from '@loafbook/core/quantity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

export function ShortageNotice({ shortages }: { shortages: Requirement[] }): ReactElement {
  const { t } = useTranslation();
  const sentences = shortages.map(({ item, shortfall }) =>
    t('production.start.shortage', {
      name: item.name,
      quantity: formatQuantity(shortfall, item.recipeUnit),
    })
  );
  return (
    <Notice
      status="error"
      title={sentences.join(' ')}
      message={t('production.start.shortageAdvice')}
    />
  );
}
