// One item in a list: its quantity on hand, its value, the days it will last and its warnings.
import { formatPurchaseQuantity, formatStockQuantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import { canSeeCost, isProduct } from '@loafbook/core/stock/tables';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useFormatMoney, useMember } from '@/state/books';
import { ListRow, Row, StatusBadge } from '@/ui';

import { useDaysLeftText } from './useDaysLeftText';

interface StockRowProps {
  summary: StockSummary;
  /** The outlet that `summary` is restricted to, if any. */
  outletId?: string;
  onPress: (itemId: string) => void;
}

export const StockRow = memo(function StockRow({
  summary,
  outletId,
  onPress,
}: StockRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { item, qty, value, inTransitQty, isLow, isNegative } = summary;
  const isCostVisible = canSeeCost(useMember(), isProduct(item));
  const daysLeftText = useDaysLeftText(item.id, outletId);
  const cost = item.costPerPurchaseUnit ?? null;
  const hasBadge = isLow || isNegative || item.archived || inTransitQty !== undefined;
  const valueText = cost === null ? t('stock.noPrice') : formatMoney(value);
  const costText =
    cost === null || hasBadge
      ? undefined
      : t('stock.costPerUnit', { cost: formatMoney(cost), unit: item.purchaseUnit });
  const purchaseQuantity = formatPurchaseQuantity(qty, item);
  const stockQuantity = formatStockQuantity(qty, item);
  // The column stays in purchase units, so the caption explains a fraction of one.
  const caption = joinDetails(
    stockQuantity !== purchaseQuantity && stockQuantity,
    isCostVisible && valueText
  );
  return (
    <ListRow
      title={item.name}
      subtitle={daysLeftText ?? (isCostVisible ? costText : undefined)}
      value={purchaseQuantity}
      valueColor={qty < 0 ? 'red' : 'primary'}
      valueCaption={caption || undefined}
      onPress={() => onPress(item.id)}
    >
      {hasBadge && (
        <Row gap="xxs" wrap>
          {isLow && <StatusBadge status="error" label={t('stock.low')} />}
          {isNegative && <StatusBadge status="error" label={t('stock.negative')} />}
          {inTransitQty !== undefined && (
            <StatusBadge
              status="warning"
              icon="truck"
              label={t('deliveries.inTransitQuantity', {
                quantity: formatStockQuantity(inTransitQty, item),
              })}
            />
          )}
          {item.archived && <StatusBadge status="info" label={t('stock.archive.badge')} />}
        </Row>
      )}
    </ListRow>
  );
});
