// Each ingredient's part of a positive batch cost, largest first.
import { scaleInteger } from '@loafbook/core/arithmetic';
import { sortBy } from '@loafbook/core/collections';
import { formatDecimal } from '@loafbook/core/decimal';
import type { Money } from '@loafbook/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, SectionHeading, Text } from '@/ui';

import type { LineView } from './recipeView';

interface CostBreakdownProps {
  lines: LineView[];
  batchCost: Money;
}

export function CostBreakdown({ lines, batchCost }: CostBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const parts = lines.map(({ item, cost }) => ({
    item,
    thousandths: scaleInteger(cost ?? 0, 1000, batchCost),
  }));
  return (
    <>
      <SectionHeading>{t('recipes.cost.breakdown')}</SectionHeading>
      <Card groupLabel={t('recipes.cost.breakdown')}>
        {sortBy(parts, (part) => -part.thousandths).map(({ item, thousandths }) => (
          <Column key={item.id} gap="xxs">
            <Row justify="space-between">
              <Text>{item.name}</Text>
              <Text variant="figureSmall">
                {t('recipes.cost.share', { percent: formatDecimal(thousandths, 1) })}
              </Text>
            </Row>
            <ProgressBar label={item.name} fraction={thousandths / 1000} />
          </Column>
        ))}
      </Card>
    </>
  );
}
