// A Manager replaces the figures that were typed for a closed shift.
import { zodResolver } from '@hookform/resolvers/zod';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBooks } from '@/state/books';
import { closeSheet, Notice, Sheet, showToast } from '@/ui';

import { createMoneyField, formatMoneyField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { getUserName } from '../shared/names';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';

const amountField = createMoneyField({ allowZero: true });
const correctionSchema = z.object({
  countedCash: amountField,
  float: amountField,
  handedOver: amountField,
});

export function CorrectCountForm({ entry }: { entry: HistoryEntry<'shift'> }): ReactElement {
  const { row: shift } = entry;
  const { t } = useTranslation();
  const name = useBooks(getUserName, shift.userId);
  const { submitFormRecord, errorMessage } = useRecordSubmission('shift.correct');
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      countedCash: formatMoneyField(shift.countedCash),
      float: formatMoneyField(shift.tally.float),
      handedOver: formatMoneyField(shift.tally.handedOver),
    },
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;

  const saveCorrection = form.handleSubmit(async ({ countedCash, float, handedOver }) => {
    const result = await submitFormRecord(
      {
        shiftId: shift.id,
        countedCash,
        // An unedited total is omitted, so that it cannot overwrite a record that arrives late.
        float: dirtyFields.float ? float : undefined,
        handedOver: dirtyFields.handedOver ? handedOver : undefined,
      },
      { history: { shift: [entry] } }
    );
    if (!result.ok) return;
    showToast(t('cash.correct.saved'));
    closeSheet();
  });

  return (
    <Sheet
      title={t('cash.correct.title')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('cash.close.save')}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={saveCorrection}
        />
      }
    >
      <FormMoneyField
        form={form}
        name="countedCash"
        nextName="float"
        label={t('cash.close.counted')}
        selectTextOnFocus
      />
      <FormMoneyField
        form={form}
        name="float"
        nextName="handedOver"
        label={t('cash.correct.fields.float')}
        selectTextOnFocus
      />
      <FormMoneyField
        form={form}
        name="handedOver"
        label={t('cash.correct.fields.handedOver')}
        selectTextOnFocus
      />
      <Notice message={t('cash.correct.hint', { name })} />
    </Sheet>
  );
}
