// Corrects the price of a receipt.
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@loafbook/core/limits';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { calculateValue } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { allowBlank, createMoneyField, createTextField } from '@/features/shared/fieldSchemas';
import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useFormatMoney } from '@/state/books';
import { closeSheet, FormTextField, Notice, Sheet, showToast } from '@/ui';

import { confirmCosts } from '../confirmCosts';
import type { MovementProps } from './createMovementRoute';

const repriceFormSchema = z.object({
  cost: createMoneyField({ allowZero: true }),
  reason: allowBlank(createTextField(LIMITS.noteLength)),
});

export function RepriceSheet({ entry, item }: MovementProps): ReactElement {
  const { id: movementId, qty, unitCost } = entry.row;
  const { factor, purchaseUnit: unit } = item;
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { submitFormRecord, errorMessage } = useRecordSubmission('stock.reprice');
  const form = useForm({
    resolver: zodResolver(repriceFormSchema),
    defaultValues: { cost: '', reason: '' },
  });

  const savePrice = form.handleSubmit(async ({ cost, reason }) => {
    const typedCost = { amount: cost, qty: factor };
    if (!(await confirmCosts([{ item: { ...item, unitCost }, typedCost }], formatMoney))) return;
    const result = await submitFormRecord(
      { movementId, costPerPurchaseUnit: cost, factor, reason },
      { history: { movement: [entry] } }
    );
    if (!result.ok) return;
    showToast(t('movements.reprice.saved', { value: formatMoney(calculateValue(qty, typedCost)) }));
    closeSheet();
  });

  return (
    <Sheet
      title={t('movements.reprice.title')}
      overline={item.name}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('movements.reprice.save')}
          isLoading={form.formState.isSubmitting}
          onPress={savePrice}
        />
      }
    >
      <FormMoneyField
        form={form}
        name="cost"
        nextName="reason"
        label={t('stock.fields.cost', { unit })}
        hint={t('movements.reprice.hint', {
          quantity: formatExactQuantity(qty, item),
          cost: formatMoney(calculateValue(factor, unitCost)),
          unit,
        })}
      />
      <FormTextField form={form} name="reason" label={t('movements.reprice.reason')} />
      <Notice message={t('movements.reprice.effect')} />
    </Sheet>
  );
}
