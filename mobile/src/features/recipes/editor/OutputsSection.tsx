// The editor's list of products.
import type { RecipeCost } from '@loafbook/core/recipes/costing';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeading } from '@/ui';

import { AddItemButton } from './AddItemButton';
import { OutputFields } from './OutputFields';
import type { RecipeForm } from './recipeForm';

interface OutputsSectionProps {
  form: RecipeForm;
  cost?: RecipeCost;
}

export function OutputsSection({ form, cost }: OutputsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'outputs' });

  function addOutput(itemId: string): void {
    append({ itemId, expectedUnits: '' }, { focusName: `outputs.${fields.length}.expectedUnits` });
  }

  return (
    <>
      <SectionHeading>{t('recipes.editor.outputs')}</SectionHeading>
      {fields.length > 0 && (
        <ListCard aria-label={t('recipes.products')}>
          {fields.map(({ id, itemId }, index) => (
            <OutputFields
              key={id}
              form={form}
              index={index}
              itemId={itemId}
              cost={cost}
              onRemove={() => remove(index)}
            />
          ))}
        </ListCard>
      )}
      <AddItemButton
        category="finished"
        excludedIds={fields.map(({ itemId }) => itemId)}
        onAdd={addOutput}
      />
    </>
  );
}
