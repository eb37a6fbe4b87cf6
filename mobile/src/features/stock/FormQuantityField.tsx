// A form field for a quantity of an item, with a choice among the item's units.
import { pluralizeNoun, type ItemUnits } from '@loafbook/core/quantity';
import { getEntryUnit, listEntryUnits } from '@loafbook/core/stock/entryUnits';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, Segments } from '@/ui';

type FormQuantityFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  units: ItemUnits;
  /** The form field that holds the chosen `EntryUnitKind`. */
  unitName: FieldPath<Values>;
};

export function FormQuantityField<Values extends FieldValues, Output>({
  units,
  unitName,
  ...fieldProps
}: FormQuantityFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control: fieldProps.form.control,
    name: unitName,
  }).field;
  const selectedUnit = getEntryUnit(units, value);
  const options = listEntryUnits(units).map(({ kind, name }) => ({
    value: kind,
    label: pluralizeNoun(name),
  }));
  return (
    <Column gap="xs">
      <FormTextField keypad="decimal" suffix={pluralizeNoun(selectedUnit.name)} {...fieldProps} />
      {options.length > 1 && (
        <Segments
          label={t('stock.fields.unit')}
          options={options}
          value={selectedUnit.kind}
          onChange={onChange}
          isEdgeToEdge={false}
        />
      )}
    </Column>
  );
}
