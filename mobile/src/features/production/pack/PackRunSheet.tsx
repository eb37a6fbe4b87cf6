// Takes the actual units of each product. The count is blind: no expected figure appears here.
import { type ProductionRun } from '@loafbook/core/production/tables';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useBooks } from '@/state/books';
import { closeSheet, Sheet, Text } from '@/ui';

import { selectRunView } from '../runView';
import { confirmCounts } from './confirmCounts';
import { toPackData, useCountsForm, type Counts } from './countsForm';
import { CountFields } from './CountFields';

export function PackRunSheet({ run }: { run: ProductionRun }): ReactElement {
  const { t } = useTranslation();
  const { recipeName, batchesLabel, outputs } = useBooks(selectRunView, run);
  const { submitFormRecord, errorMessage } = useRecordSubmission('run.pack');
  const itemIds = outputs.map(({ productItemId }) => productItemId);
  const form = useCountsForm(itemIds);

  async function saveCounts(counts: Counts): Promise<void> {
    const expectedUnits = outputs.map(({ expected }) => expected);
    if (!(await confirmCounts(counts, expectedUnits))) return;
    const result = await submitFormRecord({ runId: run.id, ...toPackData(counts, run.outletId) });
    if (result.ok) closeSheet();
  }

  return (
    <Sheet
      title={t('production.pack.title')}
      overline={joinDetails(recipeName, batchesLabel)}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('production.pack.save')}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(saveCounts)}
        />
      }
    >
      <Text color="secondary">{t('production.pack.instructions')}</Text>
      <CountFields form={form} itemIds={itemIds} outletId={run.outletId} autoFocus />
    </Sheet>
  );
}
