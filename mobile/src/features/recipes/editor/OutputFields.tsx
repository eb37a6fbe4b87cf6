// The expected units of one product, with its live unit cost and margins.
import { getProductUnitCost, type RecipeCost } from '@loafbook/core/recipes/costing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { FormTextField } from '@/ui';

import { MarginBadges } from '../MarginBadges';
import { selectItem } from '../recipeView';
import { UnitCostLabel } from '../UnitCostLabel';
import { EditorRow, type RowBinding } from './EditorRow';

interface OutputFieldsProps extends RowBinding {
  itemId: string;
  cost?: RecipeCost;
}

export function OutputFields({
  form,
  index,
  itemId,
  cost,
  onRemove,
}: OutputFieldsProps): ReactElement {
  const { t } = useTranslation();
  const product = useBooks(selectItem, itemId);
  const unitCost = cost ? getProductUnitCost(cost, itemId) : null;
  return (
    <EditorRow
      name={product.name}
      costLabel={cost && <UnitCostLabel unitCost={unitCost} />}
      onRemove={onRemove}
    >
      <FormTextField
        form={form}
        name={`outputs.${index}.expectedUnits`}
        label={t('recipes.editor.expectedUnits', { name: product.name })}
        isLabelHidden
        placeholder="0"
        keypad="integer"
        suffix={t('recipes.editor.perBatch')}
      />
      {unitCost && <MarginBadges product={product} unitCost={unitCost} />}
    </EditorRow>
  );
}
