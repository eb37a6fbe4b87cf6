// An item's stock at each outlet and on the way. Hidden when the bakery has one outlet.
import { formatStockQuantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';
import { ListCard, ListRow, SectionHeading } from '@/ui';

import { listStockLocations } from '../stockLocations';

export function ItemOutlets({ summary }: { summary: StockSummary }): ReactElement | null {
  const { t } = useTranslation();
  const outlets = useOutlets();
  const levels = listStockLocations(summary, outlets);
  if (outlets.length < 2 || levels.length === 0) return null;

  return (
    <>
      <SectionHeading>{t('stock.item.outlets')}</SectionHeading>
      <ListCard aria-label={t('stock.item.outlets')}>
        {levels.map(({ id, name, qty }) => (
          <ListRow
            key={id}
            title={name}
            titleVariant="body"
            value={formatStockQuantity(qty, summary.item)}
            valueColor={qty < 0 ? 'red' : 'primary'}
          />
        ))}
      </ListCard>
    </>
  );
}
