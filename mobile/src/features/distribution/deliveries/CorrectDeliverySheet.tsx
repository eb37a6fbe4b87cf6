// Lets a Manager replace the counts that a delivery or van load was accepted with.
import type { Dispatch } from '@loafbook/core/distribution/tables';
import { ZERO_QUANTITY } from '@loafbook/core/quantity';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createQuantityValues } from '@/features/shared/mixedQuantity';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useBooks } from '@/state/books';
import { closeSheet, Sheet, showToast, Text } from '@/ui';

import { DeliveryCountFields } from './DeliveryCountFields';
import { describeRoute } from './describeDelivery';
import { createBlankLine, useQuantitiesForm } from './quantitiesForm';

export function CorrectDeliverySheet({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const route = useBooks(describeRoute, dispatch);
  const { submitFormRecord, errorMessage } = useRecordSubmission('dispatch.correct');
  const form = useQuantitiesForm(
    dispatch.lines.map((line) => ({
      ...createBlankLine(line),
      ...createQuantityValues(line, line.acceptedQty ?? ZERO_QUANTITY),
    }))
  );
  const { isDirty, isSubmitting } = form.formState;

  const saveCounts = form.handleSubmit(async ({ lines }) => {
    const result = await submitFormRecord({ dispatchId: dispatch.id, counts: lines });
    if (!result.ok) return;
    showToast(t('deliveries.correct.saved'));
    closeSheet();
  });

  return (
    <Sheet
      title={t('deliveries.correct.title')}
      overline={route}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('deliveries.correct.submit')}
          errorMessage={errorMessage}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={saveCounts}
        />
      }
    >
      <Text color="secondary">
        {t(dispatch.tripId ? 'deliveries.correct.vanHint' : 'deliveries.correct.hint')}
      </Text>
      <DeliveryCountFields
        form={form}
        lines={dispatch.lines}
        getHint={(line) =>
          t('deliveries.correct.sent', { quantity: formatExactQuantity(line.qty, line) })
        }
      />
    </Sheet>
  );
}
