// The editor for a recipe that does not exist yet: empty, or a copy of the recipe `sourceId`.
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/device/ids';
import { useBooks } from '@/state/books';

import { RecipeEditor } from './RecipeEditor';
import { selectRecipeValues } from './recipeForm';

export function NewRecipeSheet(): ReactElement {
  const { t } = useTranslation();
  const [recipeId] = useState(createId);
  const batchLabel = t('recipes.editor.defaultBatchLabel');
  const { sourceId = '' } = useLocalSearchParams<{ sourceId?: string }>();
  const source = useBooks(selectRecipeValues, sourceId);
  const copy = source && { ...source, name: t('recipes.editor.copyName', { name: source.name }) };
  return (
    <RecipeEditor
      title={t('recipes.editor.newTitle')}
      recipeId={recipeId}
      initialValues={copy ?? { name: '', batchLabel, lines: [], outputs: [] }}
    />
  );
}
