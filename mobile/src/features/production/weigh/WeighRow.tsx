// One scaled ingredient in large type. The whole card toggles its tick.
import { requireRow } from '@loafbook/core/books/books';
import { formatQuantity } from '@loafbook/core/quantity';
import { type Ingredient } from '@loafbook/core/recipes/tables';
import { type ReactElement, useState } from 'react';

import { useBooks } from '@/state/books';
import { Card, Column, FlatPressable, Icon, Row, Text } from '@/ui';

export function WeighRow({ itemId, qty }: Ingredient): ReactElement {
  const item = useBooks(requireRow<'item'>, 'item', itemId);
  const [isWeighed, setIsWeighed] = useState(false);
  const color = isWeighed ? 'secondary' : 'primary';
  return (
    <FlatPressable
      role="checkbox"
      aria-checked={isWeighed}
      onPress={() => setIsWeighed(!isWeighed)}
    >
      <Card>
        <Row>
          <Column flex={1} gap="none">
            <Text variant="figureLead" color={color}>
              {formatQuantity(qty, item.recipeUnit)}
            </Text>
            <Text variant="rowTitle" color={color}>
              {item.name}
            </Text>
          </Column>
          <Icon
            name={isWeighed ? 'check-circle' : 'circle'}
            color={isWeighed ? 'teal' : 'secondary'}
          />
        </Row>
      </Card>
    </FlatPressable>
  );
}
