// Adds a product with its price and opening stock, so that it sells before any recipe exists.
import { zodResolver } from '@hookform/resolvers/zod';
import { convertUnitsToQuantity } from '@loafbook/core/quantity';
import { useCallback, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createId } from '@/device/ids';
import { usePermission } from '@/state/books';
import { FormTextField, Sheet } from '@/ui';

import { returnToTill } from '../sales/returnToTill';
import { useCounterTill } from '../sales/useTill';
import {
  allowBlank,
  createMoneyField,
  createTextField,
  createUnitsField,
} from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { WorkingOutletField } from '../shared/WorkingOutletField';
import { confirmName } from '../stock/itemForm/confirmName';
import { SINGLE_PIECE_UNITS } from '../stock/itemForm/itemForm';

const productFormSchema = z.object({
  name: createTextField(),
  retailPrice: createMoneyField(),
  units: createUnitsField({ allowZero: true }),
  costPerPurchaseUnit: allowBlank(createMoneyField({ allowZero: true })),
});

export function ReadyProductSheet(): ReactElement {
  const { t } = useTranslation();
  const till = useCounterTill();
  const canSetPrices = usePermission('setPrices');
  const [itemId] = useState(createId);
  // An import is the one record that saves an item together with its opening stock.
  const { submitFormRecord, errorMessage } = useRecordSubmission('item.import');
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: { name: '', retailPrice: '', units: '', costPerPurchaseUnit: '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const focusName = useCallback(() => form.setFocus('name'), [form]);
  const title = t('dashboard.readyProduct.title');
  if (!canSetPrices || !till)
    return <UnavailableSheet title={title} message={t('stock.form.ownerSetsPrices')} />;

  const saveProduct = form.handleSubmit(async ({ units, ...fields }) => {
    if (!(await confirmName(fields.name, undefined))) return;
    const openingQty = units > 0 ? convertUnitsToQuantity(units) : undefined;
    const result = await submitFormRecord({
      outletId: till.outletId,
      lines: [{ itemId, category: 'finished', ...SINGLE_PIECE_UNITS, ...fields, openingQty }],
    });
    if (result.ok) returnToTill();
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onShow={focusName}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('dashboard.readyProduct.save')}
          isLoading={isSubmitting}
          onPress={saveProduct}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="retailPrice"
        label={t('stock.fields.name')}
        placeholder={t('stock.form.namePlaceholder.finished')}
      />
      <FormMoneyField
        form={form}
        name="retailPrice"
        nextName="units"
        label={t('dashboard.readyProduct.price')}
      />
      <FormTextField
        form={form}
        name="units"
        nextName="costPerPurchaseUnit"
        keypad="integer"
        label={t('dashboard.readyProduct.units')}
      />
      <FormMoneyField
        form={form}
        name="costPerPurchaseUnit"
        label={t('dashboard.readyProduct.cost')}
        hint={t('dashboard.readyProduct.costHint')}
      />
      <WorkingOutletField scope="counter" />
    </Sheet>
  );
}
