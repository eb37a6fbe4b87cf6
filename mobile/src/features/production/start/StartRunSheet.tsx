// Opens the start form on the recipe in the URL, or else on the most recently used one.
import { listRecipesByRecentUse } from '@loafbook/core/production/runPlan';
import { batchesSchema } from '@loafbook/core/recipes/scaling';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { useWorkingOutlet } from '@/state/outlets';
import { Sheet } from '@/ui';

import { NoRecipes } from '@/features/recipes/NoRecipes';
import { StartRunForm } from './StartRunForm';

export function StartRunSheet(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ recipeId?: string; batches?: string; mode?: 'baked' }>();
  const outlet = useWorkingOutlet();
  const recipes = useBooks(listRecipesByRecentUse);
  const recipe = recipes.find(({ id }) => id === params.recipeId) ?? recipes[0];
  if (!recipe || !outlet) {
    return (
      <Sheet title={t('production.startRun')}>
        <NoRecipes />
      </Sheet>
    );
  }
  return (
    <StartRunForm
      recipes={recipes}
      isBaked={params.mode === 'baked'}
      outletId={outlet.id}
      initialRecipeId={recipe.id}
      initialBatches={batchesSchema.safeParse(Number(params.batches)).data}
    />
  );
}
