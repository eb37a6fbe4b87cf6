// A board without runs. It leads to a first recipe or to starting a run.
import { listActiveRecipes } from '@loafbook/core/recipes/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { EmptyState } from '@/ui';

import { NoRecipes } from '@/features/recipes/NoRecipes';

export function EmptyBoard(): ReactElement {
  const { t } = useTranslation();
  const recipes = useBooks(listActiveRecipes);
  if (recipes.length === 0) return <NoRecipes />;
  return (
    <EmptyState
      title={t('production.empty.title')}
      message={t('production.empty.message')}
      action={{
        label: t('production.empty.action'),
        onPress: () => router.navigate('/bake/start'),
      }}
    />
  );
}
