// One scaled line of a recipe: its quantity, its item, its baker's percentage and its cost.
import { formatDecimal } from '@loafbook/core/decimal';
import { formatQuantity } from '@loafbook/core/quantity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, Figure, ListRow } from '@/ui';

import type { LineView } from './recipeView';
import { useCostFormat } from './useCostFormat';

const QUANTITY_COLUMN_WIDTH = 68;

interface IngredientRowProps extends LineView {
  percentTenths?: number;
}

export function IngredientRow({
  item,
  qty,
  cost,
  percentTenths,
}: IngredientRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLineCost } = useCostFormat();
  return (
    <ListRow
      leading={
        <Figure color="orange" style={styles.quantity}>
          {formatQuantity(qty, item.recipeUnit)}
        </Figure>
      }
      title={item.name}
      subtitle={
        percentTenths
          ? t('recipes.bakersPercent', { percent: formatDecimal(percentTenths, 1) })
          : undefined
      }
      titleVariant="body"
      value={cost === undefined ? undefined : formatLineCost(cost)}
      valueColor={cost === null ? 'yellow' : 'primary'}
    />
  );
}

const useStyles = createThemedStyles(({ scale }) => ({
  quantity: { width: QUANTITY_COLUMN_WIDTH * scale },
}));
