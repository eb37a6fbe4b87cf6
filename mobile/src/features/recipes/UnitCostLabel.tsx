// What one unit of a product costs to make: "₦809.76 each".
import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import { calculateValue, type UnitCost } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { Row, Text } from '@/ui';

export function UnitCostLabel({ unitCost }: { unitCost: UnitCost | null }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <Row gap="xxs" align="baseline">
      {unitCost && (
        <Text variant="figureSmall">{formatMoney(calculateValue(ONE_RECIPE_UNIT, unitCost))}</Text>
      )}
      <Text variant="caption" color="secondary">
        {t(unitCost ? 'recipes.cost.each' : 'recipes.cost.unknownUnit')}
      </Text>
    </Row>
  );
}
