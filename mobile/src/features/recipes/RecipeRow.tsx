// A recipe in the list: what one batch makes, and each product's cost and margins.
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListRow } from '@/ui';

import { OutputRow } from './OutputRow';
import { selectRecipeView } from './recipeView';

export function RecipeRow({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const { outputs, cost } = useBooks(selectRecipeView, recipe.id, 1);
  return (
    <ListRow
      title={recipe.name}
      subtitle={recipe.active ? undefined : t('recipes.inactive')}
      hasChevron
      onPress={() => router.navigate(`/recipes/${recipe.id}`)}
    >
      {recipe.active &&
        outputs.map((output) => <OutputRow key={output.product.id} {...output} cost={cost} />)}
    </ListRow>
  );
}
