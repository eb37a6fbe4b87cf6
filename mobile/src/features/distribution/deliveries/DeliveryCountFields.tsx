// One quantity field for each line of a delivery.
import type { DispatchLine } from '@loafbook/core/distribution/tables';
import type { ReactElement } from 'react';

import { Card } from '@/ui';

import { LineQuantityField } from './LineQuantityField';
import type { QuantitiesForm } from './quantitiesForm';

interface DeliveryCountFieldsProps {
  form: QuantitiesForm;
  lines: DispatchLine[];
  getHint?: (line: DispatchLine) => string;
}

export function DeliveryCountFields({
  form,
  lines,
  getHint,
}: DeliveryCountFieldsProps): ReactElement {
  return (
    <Card gap="md">
      {lines.map((line, index) => (
        <LineQuantityField
          key={line.itemId}
          form={form}
          item={line}
          index={index}
          lineCount={lines.length}
          hint={getHint?.(line)}
        />
      ))}
    </Card>
  );
}
