// One ordered product: how many, and the agreed price.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { getRowName } from '@/features/shared/names';
import { useBooks } from '@/state/books';
import { Card, Column, FormTextField, IconButton, Row, Text } from '@/ui';

import type { OrderForm } from './orderForm';

interface OrderLineFieldsProps {
  form: OrderForm;
  index: number;
  itemId: string;
  onRemove: () => void;
}

export function OrderLineFields({
  form,
  index,
  itemId,
  onRemove,
}: OrderLineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const name = useBooks(getRowName, 'item', itemId);
  return (
    <Card groupLabel={name} gap="xs">
      <Row>
        <Column flex={1}>
          <Text variant="rowTitle">{name}</Text>
        </Column>
        <IconButton icon="x" label={t('orders.form.removeProduct', { name })} onPress={onRemove} />
      </Row>
      <Row align="flex-start">
        <FormTextField
          form={form}
          name={`lines.${index}.units`}
          label={t('orders.form.units')}
          keypad="integer"
          flex={2}
          selectTextOnFocus
        />
        <FormMoneyField
          form={form}
          name={`lines.${index}.unitPrice`}
          label={t('orders.form.unitPrice')}
          flex={3}
          selectTextOnFocus
        />
      </Row>
    </Card>
  );
}
