// The item form's choice of grams, millilitres or pieces.
import { RECIPE_UNITS } from '@loafbook/core/quantity';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, Segments } from '@/ui';

import type { ItemForm } from './itemForm';
import { LockedField } from './LockedField';

interface RecipeUnitFieldProps {
  form: ItemForm;
  isLocked: boolean;
}

export function RecipeUnitField({ form, isLocked }: RecipeUnitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'recipeUnit' }).field;
  const label = t('stock.fields.recipeUnit');
  if (isLocked) {
    return (
      <LockedField
        label={label}
        value={t(`stock.form.recipeUnits.${value}`)}
        reason={t('stock.form.recipeUnitLocked')}
      />
    );
  }
  const options = RECIPE_UNITS.map((unit) => ({
    value: unit,
    label: t(`stock.form.recipeUnits.${unit}`),
  }));
  return (
    <Field label={label} hint={t('stock.form.recipeUnitHint')}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
