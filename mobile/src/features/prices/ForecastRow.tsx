// One product in What if: its cost, its suggested prices and the margins that the ticked prices give.
import type { ProductForecast } from '@loafbook/core/prices/whatIf';
import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import { PRICE_FIELDS } from '@loafbook/core/stock/tables';
import { calculateValue, isSameUnitCost, type UnitCost } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { spacing } from '@/theme';
import { Chip, Column, Figure, Row, Text } from '@/ui';

import { MarginBadges } from '../recipes/MarginBadges';

interface ForecastRowProps {
  forecast: ProductForecast;
  targetPercent: number | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

export function ForecastRow({
  forecast,
  targetPercent,
  isSelected,
  onToggle,
}: ForecastRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { product, repricedProduct, currentCost, unitCost, suggestion } = forecast;
  const formatCost = (cost: UnitCost): string => formatMoney(calculateValue(ONE_RECIPE_UNIT, cost));

  return (
    <Column gap="xs" role="group" aria-label={product.name} style={{ paddingVertical: spacing.sm }}>
      <Row align="flex-start">
        <Column flex={1} gap="none">
          <Text variant="rowTitle">{product.name}</Text>
          {currentCost && !isSameUnitCost(currentCost, unitCost) && (
            <Text variant="caption" color="secondary">
              {t('prices.costToday', { cost: formatCost(currentCost) })}
            </Text>
          )}
        </Column>
        <Column gap="none" align="flex-end">
          <Figure>{unitCost ? formatCost(unitCost) : t('recipes.cost.unknown')}</Figure>
          <Text variant="caption" color="secondary">
            {t('prices.each')}
          </Text>
        </Column>
      </Row>
      {PRICE_FIELDS.map((field) => {
        const before = product[field];
        const after = suggestion?.[field];
        if (!after) return null;
        const values = { priceName: t(`recipes.margin.${field}`), after: formatMoney(after) };
        return (
          <Text key={field} color={isSelected ? undefined : 'secondary'}>
            {before
              ? t('prices.change', { ...values, before: formatMoney(before) })
              : t('prices.firstPrice', values)}
          </Text>
        );
      })}
      {unitCost && (
        <MarginBadges product={repricedProduct} unitCost={unitCost} targetPercent={targetPercent} />
      )}
      {suggestion && (
        <Row>
          <Chip
            label={t('prices.tick')}
            icon={isSelected ? 'check-square' : 'square'}
            isSelected={isSelected}
            onPress={onToggle}
          />
        </Row>
      )}
    </Column>
  );
}
