// One ingredient of the run being started: the quantity required beside the quantity available.
import type { Requirement } from '@loafbook/core/production/runPlan';
import { formatQuantity } from '@loafbook/core/quantity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, StatusBadge } from '@/ui';

export function RequirementRow({
  item,
  required,
  available,
  shortfall,
}: Requirement): ReactElement {
  const { t } = useTranslation();
  const isShort = shortfall > 0;
  return (
    <ListRow
      title={item.name}
      value={formatQuantity(required, item.recipeUnit)}
      valueColor={isShort ? 'red' : 'primary'}
      valueCaption={t('production.start.available', {
        quantity: formatQuantity(available, item.recipeUnit),
      })}
    >
      {isShort && <StatusBadge status="error" label={t('production.start.short')} />}
    </ListRow>
  );
}
