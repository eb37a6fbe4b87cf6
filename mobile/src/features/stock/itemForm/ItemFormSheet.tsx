// The form that creates the item with `itemId`, or edits it if it exists.
import { zodResolver } from '@hookform/resolvers/zod';
import { hasCalculatedCost } from '@loafbook/core/stock/costs';
import { isItemInUse } from '@loafbook/core/stock/saveItem';
import { isProduct } from '@loafbook/core/stock/tables';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/features/photos/PhotoField';
import { savePhotoEdit, type PhotoEdit } from '@/features/photos/savePhotoEdit';
import { FormQuantityField } from '@/features/shared/FormQuantityField';
import { pickChangedFields } from '@/features/shared/pickChangedFields';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { getBooks, useBooks, useFormatMoney, useMember } from '@/state/books';
import { closeSheet, FormTextField, Sheet, showToast } from '@/ui';

import { confirmCosts } from '../confirmCosts';
import { confirmName } from './confirmName';
import { ItemCategoryField } from './ItemCategoryField';
import { ItemCostField } from './ItemCostField';
import {
  convertItemToValues,
  createBlankValues,
  createItemSchema,
  getDraftUnits,
  type ItemFields,
  type ItemValues,
} from './itemForm';
import { ItemPriceFields } from './ItemPriceFields';
import { ItemUnitFields } from './ItemUnitFields';
import { StarterField } from './StarterField';

interface ItemFormSheetProps {
  itemId: string;
  presetValues?: Partial<ItemValues>;
}

export function ItemFormSheet({ itemId, presetValues }: ItemFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const formatMoney = useFormatMoney();
  // Comparing with the live item would revert an edit that syncs while the form is open.
  const [original] = useState(() => getBooks().getRow('item', itemId));
  const [photoEdit, setPhotoEdit] = useState<PhotoEdit>();
  const isInUse = useBooks(isItemInUse, itemId);
  const { submitFormRecord, errorMessage } = useRecordSubmission('item.save');
  const form = useForm({
    resolver: zodResolver(createItemSchema(member)),
    defaultValues: original ? convertItemToValues(original) : createBlankValues(presetValues),
  });
  const values = useWatch({ control: form.control, compute: (current: ItemValues) => current });
  const { isDirty, isSubmitting } = form.formState;

  async function confirmChangedCost(fields: ItemFields): Promise<boolean> {
    const { costPerPurchaseUnit: amount = null, factor } = fields;
    const isUnchanged = amount === original?.costPerPurchaseUnit && factor === original.factor;
    if (amount === null || isUnchanged || (original && hasCalculatedCost(original))) return true;
    const item = { ...original, ...fields };
    return confirmCosts([{ item, typedCost: { amount, qty: factor } }], formatMoney);
  }

  /** Resolves to false if the user cancels or the record is refused. */
  async function saveFields(fields: ItemFields): Promise<boolean> {
    const changedFields = original ? pickChangedFields(original, fields) : fields;
    if (Object.keys(changedFields).length === 0) return true;
    if (!(await confirmName(fields.name, original))) return false;
    if (!(await confirmChangedCost(fields))) return false;
    const result = await submitFormRecord({ itemId, ...changedFields });
    return result.ok;
  }

  async function saveItem(fields: ItemFields): Promise<void> {
    if (!(await saveFields(fields))) return;
    const { name } = fields;
    const category = t(`stock.categories.${fields.category}`);
    const photoFailure = await savePhotoEdit(itemId, photoEdit);
    if (photoFailure) {
      showToast(t('stock.form.savedWithoutPhoto', { name, reason: photoFailure }), {
        status: 'warning',
      });
    } else {
      showToast(t(original ? 'stock.form.saved' : 'stock.form.added', { name, category }));
    }
    closeSheet();
  }

  return (
    <Sheet
      title={original ? t('stock.item.edit') : t(`stock.form.newTitle.${values.category}`)}
      isDirty={isDirty || photoEdit !== undefined}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('stock.form.save')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(saveItem)}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName={isProduct(values) ? 'retailPrice' : 'purchaseUnit'}
        label={t('stock.fields.name')}
        placeholder={t(`stock.form.namePlaceholder.${values.category}`)}
      />
      <ItemCategoryField form={form} isSaved={original !== undefined} />
      {!original && <StarterField form={form} category={values.category} />}
      {isProduct(values) && <ItemPriceFields form={form} />}
      <ItemUnitFields form={form} values={values} itemId={itemId} isInUse={isInUse} />
      <ItemCostField form={form} values={values} original={original} />
      <FormQuantityField
        form={form}
        name="reorderLevel"
        unitName="reorderUnit"
        units={getDraftUnits(values)}
        label={t('stock.fields.reorderLevel')}
        hint={t('stock.form.reorderLevelHint')}
      />
      <PhotoField
        item={{ ...values, photoUrl: original?.photoUrl }}
        value={photoEdit}
        onChange={setPhotoEdit}
      />
    </Sheet>
  );
}
