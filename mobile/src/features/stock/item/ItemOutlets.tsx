// An item's stock at each outlet that holds any. Hidden when the bakery has one outlet.
import { formatPurchaseQuantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';
import { ListCard, ListRow, SectionLabel } from '@/ui';

export function ItemOutlets({ summary }: { summary: StockSummary }): ReactElement | null {
  const { t } = useTranslation();
  const outlets = useOutlets();
  const levels = outlets.flatMap((outlet) => {
    const qty = summary.outlets[outlet.id];
    return qty ? { outlet, qty } : [];
  });
  if (outlets.length < 2 || levels.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('stock.item.outlets')}</SectionLabel>
      <ListCard aria-label={t('stock.item.outlets')}>
        {levels.map(({ outlet, qty }) => (
          <ListRow
            key={outlet.id}
            title={outlet.name}
            titleVariant="body"
            value={formatPurchaseQuantity(qty, summary.item)}
            valueColor={qty < 0 ? 'red' : 'primary'}
          />
        ))}
      </ListCard>
    </>
  );
}
