// Chooses the recipe of a run: the recent ones in one tap, and the rest from a picker.
import type { Recipe } from '@loafbook/core/recipes/tables';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Picker, Row } from '@/ui';

const RECENT_RECIPE_COUNT = 4;

interface RecipeSelectorProps {
  /** Most recently used first. */
  recipes: Recipe[];
  value: string;
  onChange: (recipeId: string) => void;
}

export function RecipeSelector({
  recipes,
  value,
  onChange,
}: RecipeSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (recipes.length < 2) return null;
  return (
    <Row role="radiogroup" aria-label={t('production.start.recipe')} gap="xs" wrap>
      {recipes.slice(0, RECENT_RECIPE_COUNT).map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {recipes.length > RECENT_RECIPE_COUNT && (
        <Chip
          icon="search"
          label={t('production.start.allRecipes')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <Picker
          title={t('production.start.allRecipes')}
          options={recipes.map(({ id, name }) => ({ value: id, label: name }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
