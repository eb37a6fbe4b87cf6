// An item's picture, quantity on hand, value and days of stock left.
import { formatStockQuantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import { canSeeCost, isProduct } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemPicture } from '@/features/shared/ItemPicture';
import { useFormatMoney, useMember } from '@/state/books';
import { LeadCard } from '@/ui';

import { useDaysLeftText } from '../useDaysLeftText';

export function ItemLeadCard({ summary }: { summary: StockSummary }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { item, qty, value, isLow, isNegative } = summary;
  const isCostVisible = canSeeCost(useMember(), isProduct(item));
  const daysLeftText = useDaysLeftText(item.id);
  const valueText = item.unitCost
    ? t('stock.item.worth', { value: formatMoney(value) })
    : t('stock.item.unknownValue');
  return (
    <LeadCard
      color={isLow || isNegative ? 'yellow' : 'teal'}
      overline={t('stock.item.onHand')}
      figure={formatStockQuantity(qty, item)}
      caption={[isCostVisible && valueText, daysLeftText].filter(Boolean).join('\n')}
      trailing={<ItemPicture item={item} size={80} />}
    />
  );
}
