// The editor for a saved recipe.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { RecipeEditor } from './RecipeEditor';
import { selectRecipeValues } from './recipeForm';

export function EditRecipeSheet(): ReactElement {
  const { t } = useTranslation();
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const values = useBooks(selectRecipeValues, recipeId);
  if (!values)
    return <UnavailableSheet title={t('recipes.edit')} message={t('refusals.not_found.recipe')} />;
  return <RecipeEditor title={t('recipes.edit')} recipeId={recipeId} initialValues={values} />;
}
