// A recipe in the list: what one batch makes, and what each unit costs.
import { formatDecimal } from '@loafbook/core/decimal';
import { getProductUnitCost } from '@loafbook/core/recipes/costing';
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBooks } from '@/state/books';
import { ListRow, Row, Text } from '@/ui';

import { selectRecipeView } from './recipeView';
import { UnitCostLabel } from './UnitCostLabel';

export function RecipeRow({ recipe }: { recipe: Recipe }): ReactElement {
  const { outputs, cost } = useBooks(selectRecipeView, recipe.id, 1);
  return (
    <ListRow
      title={recipe.name}
      hasChevron
      onPress={() => router.navigate(`/recipes/${recipe.id}`)}
    >
      {outputs.map(({ product, expectedUnits }) => (
        <Row key={product.id} justify="space-between">
          <Text color="secondary">
            {formatDecimal(expectedUnits)} {product.name}
          </Text>
          {cost && <UnitCostLabel unitCost={getProductUnitCost(cost, product.id)} />}
        </Row>
      ))}
    </ListRow>
  );
}
