// Duplicates a recipe, and deactivates or reactivates it.
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/ui';

import { useRecordSubmission } from '@/features/shared/useRecordSubmission';

export function RecipeActions({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const { submitFormRecord, errorMessage } = useRecordSubmission('recipe.setActive');
  return (
    <>
      {errorMessage && <Notice status="error" message={errorMessage} />}
      <Button
        variant="secondary"
        label={t('recipes.duplicate')}
        onPress={() =>
          router.navigate({ pathname: '/recipes/new', params: { sourceId: recipe.id } })
        }
      />
      <Button
        variant="secondary"
        label={t(recipe.active ? 'recipes.deactivate' : 'recipes.reactivate')}
        onPress={() => void submitFormRecord({ recipeId: recipe.id, active: !recipe.active })}
      />
    </>
  );
}
