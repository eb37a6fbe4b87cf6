// A choice of one of a recipe's items.
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';

import { Chip, Row } from '@/ui';

interface ItemChipsProps {
  label: string;
  items: Item[];
  selectedId: string;
  onSelect: (itemId: string) => void;
}

export function ItemChips({ label, items, selectedId, onSelect }: ItemChipsProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap>
      {items.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Row>
  );
}
