// A card with one quantity field for each line of a quantities form.
import type { ReactElement } from 'react';

import { FormQuantityField } from '@/features/shared/FormQuantityField';
import { Card } from '@/ui';

import type { LineItem, QuantitiesForm } from './quantitiesForm';

interface QuantityFieldsProps {
  form: QuantitiesForm;
  /** In the order of the form's lines. */
  items: LineItem[];
  getHint?: (item: LineItem) => string;
}

export function QuantityFields({ form, items, getHint }: QuantityFieldsProps): ReactElement {
  return (
    <Card gap="md">
      {items.map((item, index) => (
        <FormQuantityField
          key={item.itemId}
          form={form}
          name={`lines.${index}.quantity`}
          unitName={`lines.${index}.unit`}
          remainderName={`lines.${index}.remainder`}
          nextName={index + 1 < items.length ? `lines.${index + 1}.quantity` : undefined}
          units={item}
          label={item.name}
          hint={getHint?.(item)}
        />
      ))}
    </Card>
  );
}
