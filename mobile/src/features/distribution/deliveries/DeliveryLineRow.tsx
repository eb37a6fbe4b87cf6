// One item of a delivery: what was sent and, once it is counted, any difference.
import type { DispatchLine } from '@loafbook/core/distribution/tables';
import { toQuantity } from '@loafbook/core/quantity';
import { formatExactQuantity, formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/ui';

export function DeliveryLineRow({ line }: { line: DispatchLine }): ReactElement {
  const { t } = useTranslation();
  const { name, qty, acceptedQty } = line;
  const sent = formatExactQuantity(qty, line);
  if (acceptedQty === null) return <ListRow title={name} value={sent} />;
  if (acceptedQty === qty)
    return <ListRow title={name} value={sent} valueCaption={t('movements.differences.matches')} />;
  return (
    <ListRow
      title={name}
      subtitle={t('deliveries.detail.sentAndCounted', {
        sent,
        counted: formatExactQuantity(acceptedQty, line),
      })}
      value={formatQuantityChange(toQuantity(acceptedQty - qty), line)}
      valueColor={acceptedQty < qty ? 'red' : 'teal'}
    />
  );
}
