// The item form's cost. It is read-only once a recipe or run sets it, as those outrank typed costs.
import { hasCalculatedCost } from '@loafbook/core/stock/costs';
import { canSeeCost, isProduct, type Item } from '@loafbook/core/stock/tables';
import { calculateValue } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { useFormatMoney, useMember } from '@/state/books';

import { getDraftUnits, type ItemForm, type ItemValues } from './itemForm';
import { LockedField } from './LockedField';

interface ItemCostFieldProps {
  form: ItemForm;
  values: ItemValues;
  original: Item | undefined;
}

export function ItemCostField({ form, values, original }: ItemCostFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember();
  const formatMoney = useFormatMoney();
  if (!canSeeCost(member, isProduct(values))) return null;

  const { purchaseUnit, factor } = getDraftUnits(values);
  const label = t('stock.fields.cost', { unit: purchaseUnit });
  if (original && hasCalculatedCost(original)) {
    return (
      <LockedField
        label={label}
        value={formatMoney(calculateValue(factor, original.unitCost))}
        reason={t('stock.form.calculatedCostHint')}
      />
    );
  }
  return (
    <FormMoneyField
      form={form}
      name="costPerPurchaseUnit"
      nextName="reorderLevel"
      label={label}
      hint={isProduct(values) ? t('stock.form.productCostHint') : undefined}
    />
  );
}
