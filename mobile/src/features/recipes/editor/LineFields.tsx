// The quantity and unit of one ingredient or packaging line.
import type { Books } from '@loafbook/core/books/books';
import type { Money } from '@loafbook/core/money';
import type { EntryUnitKind } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormQuantityField } from '@/features/shared/FormQuantityField';
import { useBooks } from '@/state/books';
import { Text } from '@/ui';

import { useCostFormat } from '../useCostFormat';
import { EditorRow, type RowBinding } from './EditorRow';
import { selectDraftCost } from './recipeForm';

interface LineFieldsProps extends RowBinding {
  item: Item;
}

/** Undefined while `quantity` is invalid, and null if the item has no price. */
function selectLineCost(
  books: Books,
  item: Item,
  quantity: string,
  unit: EntryUnitKind
): Money | null | undefined {
  return selectDraftCost(books, [{ item, quantity, unit }], [])?.lines[0]?.cost;
}

export function LineFields({ form, index, item, onRemove }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLineCost } = useCostFormat();
  const { control } = form;
  const quantity = useWatch({ control, name: `lines.${index}.quantity` });
  const unit = useWatch({ control, name: `lines.${index}.unit` });
  const cost = useBooks(selectLineCost, item, quantity, unit);
  return (
    <EditorRow
      name={item.name}
      costLabel={cost !== undefined && <Text variant="figureSmall">{formatLineCost(cost)}</Text>}
      onRemove={onRemove}
    >
      <FormQuantityField
        form={form}
        name={`lines.${index}.quantity`}
        unitName={`lines.${index}.unit`}
        units={item}
        label={t('recipes.editor.quantity', { name: item.name })}
        unitLabel={t('recipes.editor.unit', { name: item.name })}
        placeholder="0"
        isInline
      />
    </EditorRow>
  );
}
