// The quantity and unit of one ingredient or packaging line.
import type { Books } from '@loafbook/core/books/books';
import type { Money } from '@loafbook/core/money';
import { type EntryUnitKind, getEntryUnit, listEntryUnits } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Column, FormTextField, Row, Segments, Text, useTheme } from '@/ui';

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
  const { sizes } = useTheme();
  const { control } = form;
  const quantity = useWatch({ control, name: `lines.${index}.quantity` });
  const { field: unitField } = useController({ control, name: `lines.${index}.unit` });
  const cost = useBooks(selectLineCost, item, quantity, unitField.value);
  // Smallest first, so that a long purchase unit cannot push the default unit out of view.
  const unitOptions = listEntryUnits(item)
    .map(({ kind, name }) => ({ value: kind, label: name }))
    .reverse();
  return (
    <EditorRow
      name={item.name}
      costLabel={cost !== undefined && <Text variant="figureSmall">{formatLineCost(cost)}</Text>}
      onRemove={onRemove}
    >
      <Row gap="xs" align="flex-start">
        <FormTextField
          form={form}
          name={`lines.${index}.quantity`}
          label={t('recipes.editor.quantity', { name: item.name })}
          isLabelHidden
          placeholder="0"
          keypad="decimal"
          flex={2}
        />
        <Column flex={3} justify="center" style={{ minHeight: sizes.field }}>
          <Segments
            label={t('recipes.editor.unit', { name: item.name })}
            options={unitOptions}
            value={getEntryUnit(item, unitField.value).kind}
            onChange={unitField.onChange}
            isEdgeToEdge={false}
          />
        </Column>
      </Row>
    </EditorRow>
  );
}
