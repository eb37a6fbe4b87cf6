// Accepts a delivery by a blind count. It never shows the quantities that were sent.
import type { Dispatch } from '@loafbook/core/distribution/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { Sheet, Text } from '@/ui';

import { DeliveryCountFields } from './DeliveryCountFields';
import { DeliveryLeadCard } from './DeliveryLeadCard';
import { FloatNotice } from './FloatNotice';
import { createBlankLine, useQuantitiesForm } from './quantitiesForm';

export function DeliveryCountSheet({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { submitFormRecord, errorMessage } = useRecordSubmission('dispatch.accept');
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
            submitFormRecord({ dispatchId: dispatch.id, counts: lines })
          )}
        />
      }
    >
      <DeliveryLeadCard dispatch={dispatch} />
      <Text color="secondary">{t('deliveries.count.hint')}</Text>
      <DeliveryCountFields form={form} lines={dispatch.lines} />
      <FloatNotice dispatch={dispatch} />
    </Sheet>
  );
}
