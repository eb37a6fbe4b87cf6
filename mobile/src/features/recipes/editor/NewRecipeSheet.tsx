// The editor for a recipe that does not exist yet.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/device/ids';

import { RecipeEditor } from './RecipeEditor';

export function NewRecipeSheet(): ReactElement {
  const { t } = useTranslation();
  const [recipeId] = useState(createId);
  const batchLabel = t('recipes.editor.defaultBatchLabel');
  return (
    <RecipeEditor
      title={t('recipes.editor.newTitle')}
      recipeId={recipeId}
      initialValues={{ name: '', batchLabel, lines: [], outputs: [] }}
    />
  );
}
