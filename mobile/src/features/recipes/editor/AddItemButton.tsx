// Picks an item of one category for a recipe, or creates it in a sheet over the editor.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { normalizeName } from '@loafbook/core/search';
import type { ItemCategory } from '@loafbook/core/stock/tables';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createId } from '@/device/ids';
import { getBooks, useBooks } from '@/state/books';
import { Button, Picker, type PickerOption } from '@/ui';

interface AddItemButtonProps {
  category: ItemCategory;
  excludedIds?: string[];
  onAdd: (itemId: string) => void;
}

function selectItemOptions(books: Books, category: ItemCategory): PickerOption[] {
  const items = books.findRows('item', 'category', category).filter((item) => !item.archived);
  return sortBy(items, (item) => normalizeName(item.name)).map((item) => ({
    value: item.id,
    label: item.name,
  }));
}

export function AddItemButton({
  category,
  excludedIds = [],
  onAdd,
}: AddItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const options = useBooks(selectItemOptions, category);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pendingItemId = useRef<string | null>(null);
  const label = t(`recipes.editor.add.${category}`);

  // The editor regains focus when the item form closes. The item exists only if it was saved.
  useFocusEffect(
    useCallback(() => {
      const itemId = pendingItemId.current;
      if (!itemId || !getBooks().getRow('item', itemId)) return;
      pendingItemId.current = null;
      onAdd(itemId);
    }, [onAdd])
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function createItem(name: string): void {
    const itemId = createId();
    pendingItemId.current = itemId;
    router.push({ pathname: '/stock/item/new', params: { category, name, itemId } });
  }

  return (
    <>
      <Button variant="dashed" size="small" icon="plus" label={label} onPress={openPicker} />
      {isPickerOpen && (
        <Picker
          title={label}
          options={options.filter(({ value }) => !excludedIds.includes(value))}
          addAction={{ label: t(`recipes.editor.create.${category}`), onPress: createItem }}
          onChange={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
