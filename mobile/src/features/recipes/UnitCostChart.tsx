// What one unit of a product has cost by this recipe, as the recipe and ingredient prices changed.
import { formatDay, getLocalDay } from '@loafbook/core/calendar';
import { toMoney } from '@loafbook/core/money';
import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import { listRecipeCostHistory } from '@loafbook/core/recipes/costHistory';
import { getProductUnitCost } from '@loafbook/core/recipes/costing';
import type { Recipe } from '@loafbook/core/recipes/tables';
import type { Item } from '@loafbook/core/stock/tables';
import { calculateValue } from '@loafbook/core/unitCost';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useBooks, useFormatMoney } from '@/state/books';
import { Card, LineChart, SectionHeading } from '@/ui';

import { ItemChips } from './ItemChips';

interface UnitCostChartProps {
  recipe: Recipe;
  products: Item[];
}

export function UnitCostChart({ recipe, products }: UnitCostChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useBakery();
  const formatMoney = useFormatMoney();
  const history = useBooks(listRecipeCostHistory, recipe);
  const [selectedId, setSelectedId] = useState<string>();
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  if (!product) return null;

  const points = history.flatMap(({ at, cost }) => {
    const unitCost = getProductUnitCost(cost, product.id);
    if (!unitCost) return [];
    return {
      label: formatDay(getLocalDay(at, timeZone), 'short'),
      position: Date.parse(at),
      value: calculateValue(ONE_RECIPE_UNIT, unitCost),
    };
  });
  const title = t('recipes.cost.overTime');
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {products.length > 1 && (
        <ItemChips
          label={title}
          items={products}
          selectedId={product.id}
          onSelect={setSelectedId}
        />
      )}
      <Card groupLabel={title}>
        <LineChart
          isStepped
          label={product.name}
          points={points}
          formatValue={(kobo) => formatMoney(toMoney(kobo))}
          emptyMessage={t('recipes.cost.noChanges')}
        />
      </Card>
    </>
  );
}
