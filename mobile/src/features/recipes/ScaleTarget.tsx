// Works out the batch count from a number of one product or a quantity of one ingredient.
import { calculateBatchLimit } from '@loafbook/core/recipes/batchLimit';
import {
  calculateBatchesToMake,
  calculateBatchesToUse,
} from '@loafbook/core/recipes/targetBatches';
import { ONE_BULK_UNIT, ONE_RECIPE_UNIT, BULK_UNIT_SYMBOLS } from '@loafbook/core/quantity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button, TextField } from '@/ui';

import { createQuantityField, createUnitsField } from '@/features/shared/fieldSchemas';
import { ItemChips } from './ItemChips';
import { selectRecipeView } from './recipeView';

interface ScaleTargetProps {
  recipeId: string;
  batches: number;
  onChange: (batches: number) => void;
}

export function ScaleTarget({ recipeId, batches, onChange }: ScaleTargetProps): ReactElement {
  const { t } = useTranslation();
  const { lines, outputs } = useBooks(selectRecipeView, recipeId, 1);
  const batchLimit = useBooks(calculateBatchLimit, recipeId);
  const [itemId, setItemId] = useState<string>();
  const [entry, setEntry] = useState({ text: '', itemId, batches });
  const targets = [
    ...outputs.map(({ product, expectedUnits }) => ({
      item: product,
      label: t('recipes.target.product', { name: product.name }),
      schema: createUnitsField().transform((units) => calculateBatchesToMake(units, expectedUnits)),
    })),
    ...lines.map(({ item, qty }) => {
      const unit =
        item.recipeUnit !== 'piece' && qty >= ONE_BULK_UNIT
          ? { name: BULK_UNIT_SYMBOLS[item.recipeUnit], size: ONE_BULK_UNIT }
          : { name: item.recipeUnit, size: ONE_RECIPE_UNIT };
      return {
        item,
        label: t('recipes.target.ingredient', { name: item.name, unit: unit.name }),
        schema: createQuantityField(unit.size).transform((total) =>
          calculateBatchesToUse(total, qty)
        ),
      };
    }),
  ];
  const title = t('recipes.target.title');
  const target = targets.find(({ item }) => item.id === itemId);
  if (!target)
    return (
      <Button
        variant="secondary"
        size="small"
        label={title}
        onPress={() => setItemId(targets[0]?.item.id)}
      />
    );

  const schema = target.schema
    .refine((count) => count > 0, t('recipes.target.tooSmall'))
    .refine((count) => count <= batchLimit, t('forms.quantity.tooLarge'));
  // The text no longer applies once another item is chosen or the stepper changes the count.
  const text = entry.itemId === itemId && entry.batches === batches ? entry.text : '';

  function changeText(newText: string): void {
    const newBatches = schema.safeParse(newText).data ?? batches;
    setEntry({ text: newText, itemId, batches: newBatches });
    onChange(newBatches);
  }

  return (
    <>
      <TextField
        label={target.label}
        inputMode="decimal"
        value={text}
        error={text ? schema.safeParse(text).error?.issues[0]?.message : undefined}
        onChangeText={changeText}
      />
      <ItemChips
        label={title}
        items={targets.map(({ item }) => item)}
        selectedId={target.item.id}
        onSelect={setItemId}
      />
    </>
  );
}
