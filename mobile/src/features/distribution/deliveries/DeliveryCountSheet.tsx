// Accepts a delivery by a blind count. It never shows the quantities that were sent.
import type { Dispatch } from '@loafbook/core/distribution/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { Sheet, Text } from '@/ui';

import { DeliveryLeadCard } from './DeliveryLeadCard';
import { createBlankLine, useQuantitiesForm } from './quantitiesForm';
import { QuantityFields } from './QuantityFields';

export function DeliveryCountSheet({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { submit, errorMessage } = useRecordSubmission('dispatch.accept');
  const form = useQuantitiesForm(dispatch.lines.map((line) => createBlankLine(line)));
  const { isDirty, isSubmitting } = form.formState;
  return (
    <Sheet
      title={t('deliveries.count.title')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('deliveries.count.submit')}
          errorMessage={errorMessage}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(({ lines }) =>
            submit({ dispatchId: dispatch.id, counts: lines })
          )}
        />
      }
    >
      <DeliveryLeadCard dispatch={dispatch} />
      <Text color="secondary">{t('deliveries.count.hint')}</Text>
      <QuantityFields form={form} items={dispatch.lines} />
    </Sheet>
  );
}
