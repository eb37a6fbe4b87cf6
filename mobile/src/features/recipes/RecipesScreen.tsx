// The searchable list of recipes.
import { listRecipes } from '@loafbook/core/recipes/content';
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '@/hooks/useSearch';
import { useBooks, usePermission } from '@/state/books';
import { Notice, Screen, SearchField, VirtualList } from '@/ui';

import { ListHeading } from '../shared/export/ListHeading';
import { buildRecipesCsv } from './buildRecipesCsv';
import { NoRecipes } from './NoRecipes';
import { RecipeRow } from './RecipeRow';

function getRecipeName(recipe: Recipe): string {
  return recipe.name;
}

export function RecipesScreen(): ReactElement {
  const { t } = useTranslation();
  const canEdit = usePermission('editRecipes');
  const [query, setQuery] = useState('');
  const recipes = useBooks(listRecipes);
  const matches = useSearch(recipes, getRecipeName, query);
  const hasRecipes = recipes.length > 0;
  const addAction = { label: t('recipes.add'), onPress: () => router.navigate('/recipes/new') };
  return (
    <Screen
      title={t('recipes.title')}
      overline={t('recipes.recipeCount', { count: recipes.length })}
      addAction={canEdit ? addAction : undefined}
      isScrollable={false}
    >
      <VirtualList
        items={matches}
        getKey={(recipe) => recipe.id}
        renderRow={(recipe) => <RecipeRow recipe={recipe} />}
        header={
          hasRecipes && (
            <>
              <SearchField label={t('recipes.search')} value={query} onChangeText={setQuery} />
              {/* Recipes are encrypted on the device, so only an Owner may copy them out. */}
              {canEdit && matches.length > 0 && (
                <ListHeading
                  label={t('exports.headings.byName')}
                  buildCsv={() => buildRecipesCsv(matches)}
                />
              )}
            </>
          )
        }
        empty={
          hasRecipes ? <Notice message={t('common.picker.noMatches', { query })} /> : <NoRecipes />
        }
      />
    </Screen>
  );
}
