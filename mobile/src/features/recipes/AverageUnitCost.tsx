// The batch cost over all units. With one product it equals that product's cost and is omitted.
import type { RecipeCost } from '@loafbook/core/recipes/costing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/ui';

import { UnitCostLabel } from './UnitCostLabel';

export function AverageUnitCost({ cost }: { cost: RecipeCost }): ReactElement | null {
  const { t } = useTranslation();
  if (!cost.isComplete || cost.outputs.length < 2) return null;
  return (
    <Row justify="space-between">
      <Text variant="caption" color="secondary">
        {t('recipes.cost.average')}
      </Text>
      <UnitCostLabel unitCost={cost.averageUnitCost} />
    </Row>
  );
}
