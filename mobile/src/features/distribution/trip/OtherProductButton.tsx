// Adds a product to the count, such as one from a reload that an offline phone never received.
import { listTillProducts } from '@loafbook/core/sales/products';
import type { Item } from '@loafbook/core/stock/tables';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button, Picker } from '@/ui';

interface OtherProductButtonProps {
  listedIds: readonly string[];
  onSelect: (product: Item) => void;
}

export function OtherProductButton({
  listedIds,
  onSelect,
}: OtherProductButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const products = useBooks(listTillProducts).filter(({ id }) => !listedIds.includes(id));
  if (products.length === 0) return null;

  function selectProduct(itemId: string): void {
    const product = products.find(({ id }) => id === itemId);
    if (product) onSelect(product);
  }

  const label = t('trip.count.addProduct');
  return (
    <>
      <Button
        variant="dashed"
        size="small"
        icon="plus"
        label={label}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          title={label}
          options={products.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={selectProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
