// Corrects the quantity or price of a receipt.
import { zodResolver } from '@hookform/resolvers/zod';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { calculateValue } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { FormQuantityField } from '@/features/shared/FormQuantityField';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useFormatMoney } from '@/state/books';
import { closeSheet, FormTextField, Notice, Sheet, showToast } from '@/ui';

import { confirmCosts } from '../confirmCosts';
import { correctionSchema, createCorrectionValues } from './correctionForm';
import type { MovementProps } from './createMovementRoute';

export function CorrectReceiptSheet({ entry, item: currentItem }: MovementProps): ReactElement {
  const { id: movementId, qty: originalQty, unitCost } = entry.row;
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { submitFormRecord, errorMessage } = useRecordSubmission('stock.correct');
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: createCorrectionValues(entry.row, currentItem),
  });
  const item = form.getValues('item');
  const { factor, purchaseUnit: unit } = item;
  const originalCost = calculateValue(factor, unitCost);

  const saveCorrection = form.handleSubmit(async ({ qty, cost, reason }) => {
    if (qty === originalQty && cost === originalCost) {
      form.setError('quantity', { message: t('movements.correct.unchanged') });
      return;
    }
    const typedCost = { amount: cost, qty: factor };
    if (!(await confirmCosts([{ item: { ...item, unitCost }, typedCost }], formatMoney))) return;
    const result = await submitFormRecord(
      { movementId, qty, costPerPurchaseUnit: cost, factor, reason },
      { history: { movement: [entry] } }
    );
    if (!result.ok) return;
    showToast(t('movements.correct.saved', { value: formatMoney(calculateValue(qty, typedCost)) }));
    closeSheet();
  });

  return (
    <Sheet
      title={t('movements.correct.title')}
      overline={item.name}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('movements.correct.save')}
          isLoading={form.formState.isSubmitting}
          onPress={saveCorrection}
        />
      }
    >
      <FormQuantityField
        form={form}
        name="quantity"
        unitName="unit"
        remainderName="remainder"
        nextName="cost"
        units={item}
        label={t('forms.quantityLabel')}
      />
      <FormMoneyField
        form={form}
        name="cost"
        nextName="reason"
        label={t('stock.fields.cost', { unit })}
        hint={t('movements.correct.hint', {
          quantity: formatExactQuantity(originalQty, item),
          cost: formatMoney(originalCost),
          unit,
        })}
      />
      <FormTextField form={form} name="reason" label={t('movements.correct.reason')} />
      <Notice message={t('movements.correct.effect')} />
    </Sheet>
  );
}
