// An item's costs over time. All are per current purchase unit, to compare across a new factor.
import { formatDay, getLocalDay } from '@loafbook/core/calendar';
import { toMoney } from '@loafbook/core/money';
import type { AppliedCost } from '@loafbook/core/stock/itemHistory';
import { isProduct, type Item } from '@loafbook/core/stock/tables';
import { calculateValue } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBakery, useFormatMoney } from '@/state/books';
import { Card, LineChart, SectionHeading, Text } from '@/ui';

import { describeConversion } from '../describeConversion';

interface ItemCostChartProps {
  item: Item;
  costs: AppliedCost[];
  isServerUnreachable: boolean;
}

export function ItemCostChart({
  item,
  costs,
  isServerUnreachable,
}: ItemCostChartProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useBakery();
  const formatMoney = useFormatMoney();
  const { formatRelativeDay } = useDateFormat();
  const points = costs.map(({ effectiveAt, unitCost, source }) => {
    const day = getLocalDay(effectiveAt, timeZone);
    return {
      label: formatDay(day, 'short'),
      description: joinDetails(formatRelativeDay(day), t(`stock.history.sources.${source}`)),
      position: Date.parse(effectiveAt),
      value: calculateValue(item.factor, unitCost),
    };
  });
  const title = t(isProduct(item) ? 'stock.history.productTitle' : 'stock.history.title');
  const label = t('stock.fields.cost', { unit: item.purchaseUnit });
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card groupLabel={title}>
        <LineChart
          isStepped
          label={label}
          points={points}
          formatValue={(kobo) => formatMoney(toMoney(kobo))}
          emptyMessage={t('stock.history.empty')}
        />
        {points.length > 0 && (
          <Text variant="caption" color="secondary">
            {joinDetails(label, describeConversion(item))}
          </Text>
        )}
        {isServerUnreachable && (
          <Text variant="caption" color="secondary">
            {t('stock.history.recentOnly')}
          </Text>
        )}
      </Card>
    </>
  );
}
