// A form field for a quantity of an item, with a choice among the item's units.
import { pluralizeNoun, type ItemUnits } from '@loafbook/core/quantity';
import { findRemainderUnit, getEntryUnit, listEntryUnits } from '@loafbook/core/stock/entryUnits';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, Row, Segments, useTheme } from '@/ui';

type FormQuantityFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  units: ItemUnits;
  /** The form field that holds the chosen `EntryUnitKind`. */
  unitName: FieldPath<Values>;
  /** The form field for a second part in the next smaller unit. See `parseMixedQuantity`. */
  remainderName?: FieldPath<Values>;
  /** The accessible name of the unit choice. */
  unitLabel?: string;
  /** Hides the label and puts the units beside the input, unless large touch leaves no room. */
  isInline?: boolean;
};

export function FormQuantityField<Values extends FieldValues, Output>({
  units,
  unitName,
  remainderName,
  unitLabel,
  isInline,
  ...fieldProps
}: FormQuantityFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { scale, sizes } = useTheme();
  const { value, onChange } = useController({
    control: fieldProps.form.control,
    name: unitName,
  }).field;
  const selectedUnit = getEntryUnit(units, value);
  const remainderUnit = findRemainderUnit(units, selectedUnit);
  const options = listEntryUnits(units).map(({ kind, name }) => ({
    value: kind,
    label: pluralizeNoun(name),
  }));
  const unitSegments = (
    <Segments
      label={unitLabel ?? t('stock.fields.unit')}
      // Inline, the smallest is first, so that a long purchase unit cannot push it out of view.
      options={isInline ? [...options].reverse() : options}
      value={selectedUnit.kind}
      onChange={onChange}
      isEdgeToEdge={false}
    />
  );

  if (isInline && scale > 1) {
    return (
      <Column gap="xs">
        <FormTextField keypad="decimal" isLabelHidden {...fieldProps} />
        {unitSegments}
      </Column>
    );
  }
  if (isInline) {
    return (
      <Row gap="xs" align="flex-start">
        <FormTextField keypad="decimal" isLabelHidden flex={2} {...fieldProps} />
        <Column flex={3} justify="center" style={{ minHeight: sizes.field }}>
          {unitSegments}
        </Column>
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-start">
        <FormTextField
          keypad="decimal"
          flex={2}
          suffix={pluralizeNoun(selectedUnit.name)}
          {...fieldProps}
        />
        {remainderName && remainderUnit && (
          <FormTextField
            keypad="decimal"
            flex={1}
            form={fieldProps.form}
            name={remainderName}
            nextName={fieldProps.nextName}
            dependentName={fieldProps.name}
            label={t('forms.remainderLabel', { unit: pluralizeNoun(remainderUnit.name) })}
          />
        )}
      </Row>
      {options.length > 1 && unitSegments}
    </Column>
  );
}
