// One scaled line of a recipe: its quantity, its item and its cost.
import { formatQuantity } from '@loafbook/core/quantity';
import type { ReactElement } from 'react';

import { createThemedStyles, Figure, ListRow } from '@/ui';

import type { LineView } from './recipeView';
import { useCostFormat } from './useCostFormat';

const QUANTITY_COLUMN_WIDTH = 84;

export function IngredientRow({ item, qty, cost }: LineView): ReactElement {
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
      titleVariant="body"
      value={cost === undefined ? undefined : formatLineCost(cost)}
      valueColor={cost === null ? 'yellow' : 'primary'}
    />
  );
}

const useStyles = createThemedStyles(({ scale }) => ({
  quantity: { width: QUANTITY_COLUMN_WIDTH * scale },
}));
