// The editor's list of ingredients and packaging.
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBooks } from '@/state/books';
import { ListCard, SectionHeading } from '@/ui';

import { selectItem } from '../recipeView';
import { AddItemButton } from './AddItemButton';
import { LineFields } from './LineFields';
import type { RecipeForm } from './recipeForm';

export function LinesSection({ form }: { form: RecipeForm }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  function addLine(itemId: string): void {
    append(
      { item: selectItem(getBooks(), itemId), quantity: '', unit: 'recipe' },
      { focusName: `lines.${fields.length}.quantity` }
    );
  }

  return (
    <>
      <SectionHeading>{t('recipes.editor.lines')}</SectionHeading>
      {fields.length > 0 && (
        <ListCard aria-label={t('recipes.ingredients')}>
          {fields.map(({ id, item }, index) => (
            <LineFields
              key={id}
              form={form}
              index={index}
              item={item}
              onRemove={() => remove(index)}
            />
          ))}
        </ListCard>
      )}
      <AddItemButton category="raw" onAdd={addLine} />
      <AddItemButton category="packaging" onAdd={addLine} />
    </>
  );
}
