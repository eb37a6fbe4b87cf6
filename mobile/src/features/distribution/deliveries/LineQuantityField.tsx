// The quantity field of one line of a quantities form.
import type { ReactElement } from 'react';

import { FormQuantityField } from '@/features/shared/FormQuantityField';

import type { LineItem, QuantitiesForm } from './quantitiesForm';

interface LineQuantityFieldProps {
  form: QuantitiesForm;
  item: LineItem;
  index: number;
  lineCount: number;
  hint?: string;
}

export function LineQuantityField({
  form,
  item,
  index,
  lineCount,
  hint,
}: LineQuantityFieldProps): ReactElement {
  return (
    <FormQuantityField
      form={form}
      name={`lines.${index}.quantity`}
      unitName={`lines.${index}.unit`}
      remainderName={`lines.${index}.remainder`}
      nextName={index + 1 < lineCount ? `lines.${index + 1}.quantity` : undefined}
      units={item}
      label={item.name}
      hint={hint}
    />
  );
}
