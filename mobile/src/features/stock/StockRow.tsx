// One item in a list: its quantity on hand, its value and its warnings.
import { formatPurchaseQuantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import { canSeeCost, isProduct } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, useMember } from '@/state/books';
import { ListRow, Row, StatusBadge } from '@/ui';

interface StockRowProps {
  summary: StockSummary;
  onPress: () => void;
}

export function StockRow({ summary, onPress }: StockRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { item, qty, value, isLow, isNegative } = summary;
  const isCostVisible = canSeeCost(useMember(), isProduct(item));
  const cost = item.costPerPurchaseUnit ?? null;
  const hasWarning = isLow || isNegative;
  const valueText = cost === null ? t('stock.noPrice') : formatMoney(value);
  const costText =
    cost === null
      ? undefined
      : t('stock.costPerUnit', { cost: formatMoney(cost), unit: item.purchaseUnit });
  return (
    <ListRow
      title={item.name}
      subtitle={isCostVisible && !hasWarning ? costText : undefined}
      value={formatPurchaseQuantity(qty, item)}
      valueColor={qty < 0 ? 'red' : 'primary'}
      valueCaption={isCostVisible ? valueText : undefined}
      onPress={onPress}
    >
      {hasWarning && (
        <Row gap="xxs" wrap>
          {isLow && <StatusBadge status="error" label={t('stock.low')} />}
          {isNegative && <StatusBadge status="error" label={t('stock.negative')} />}
        </Row>
      )}
    </ListRow>
  );
}
