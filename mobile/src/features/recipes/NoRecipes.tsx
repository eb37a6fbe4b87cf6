// The empty state of every screen that needs a recipe.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { EmptyState } from '@/ui';

export function NoRecipes(): ReactElement {
  const { t } = useTranslation();
  const canEdit = usePermission('editRecipes');
  const action = {
    label: t('recipes.empty.action'),
    onPress: () => router.navigate('/recipes/new'),
  };
  return (
    <EmptyState
      drawing="sack"
      title={t('recipes.empty.title')}
      message={t(canEdit ? 'recipes.empty.forOwner' : 'recipes.empty.forStaff')}
      action={canEdit ? action : undefined}
    />
  );
}
