// The item form's recipe unit, purchase unit and the conversion between them.
import {
  formatPurchaseQuantity,
  formatQuantity,
  ONE_RECIPE_UNIT,
  pluralizeNoun,
} from '@loafbook/core/quantity';
import { isProduct } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createQuantityField } from '@/features/shared/fieldSchemas';
import { FormTextField, Notice, Toggle } from '@/ui';

import { describeConversion } from '../describeConversion';
import { getDraftUnits, needsPurchaseUnit, type ItemForm, type ItemValues } from './itemForm';
import { RecipeUnitField } from './RecipeUnitField';
import { useStockSummary } from '../useStockSummary';

interface ItemUnitFieldsProps {
  form: ItemForm;
  values: ItemValues;
  itemId: string;
  isInUse: boolean;
}

export function ItemUnitFields({
  form,
  values,
  itemId,
  isInUse,
}: ItemUnitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const summary = useStockSummary(itemId);
  const units = getDraftUnits(values);
  const isFactorValid = createQuantityField(ONE_RECIPE_UNIT).safeParse(values.factor).success;
  const isStockConverted =
    isFactorValid && summary && summary.qty !== 0 && summary.item.factor !== units.factor;
  return (
    <>
      {isProduct(values) ? (
        <Toggle
          label={t('stock.form.hasPurchaseUnit')}
          hint={t('stock.form.hasPurchaseUnitHint')}
          value={values.hasPurchaseUnit}
          onChange={(value) => form.setValue('hasPurchaseUnit', value, { shouldDirty: true })}
        />
      ) : (
        <RecipeUnitField form={form} isLocked={isInUse} />
      )}
      {needsPurchaseUnit(values) && (
        <>
          <FormTextField
            form={form}
            name="purchaseUnit"
            nextName="factor"
            autoCapitalize="none"
            label={t('stock.fields.purchaseUnit')}
            placeholder={t('stock.form.purchaseUnitPlaceholder')}
          />
          <FormTextField
            form={form}
            name="factor"
            nextName="costPerPurchaseUnit"
            keypad="decimal"
            label={t('stock.fields.factor', {
              recipeUnit: t(`stock.form.recipeUnits.${units.recipeUnit}`),
              unit: units.purchaseUnit,
            })}
            suffix={pluralizeNoun(units.recipeUnit)}
            hint={
              isFactorValid
                ? describeConversion(units)
                : t(`stock.form.factorHint.${units.recipeUnit}`)
            }
          />
        </>
      )}
      {isStockConverted && (
        <Notice
          status="warning"
          message={t('stock.form.factorChanged', {
            quantity: formatQuantity(summary.qty, units.recipeUnit),
            purchaseQuantity: formatPurchaseQuantity(summary.qty, units),
          })}
        />
      )}
    </>
  );
}
