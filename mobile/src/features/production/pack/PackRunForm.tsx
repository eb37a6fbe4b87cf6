// Takes the actual units of each product. The count is blind: no expected figure appears here.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ProductionRun } from '@loafbook/core/production/tables';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBooks } from '@/state/books';
import { Button, closeSheet, FormTextField, Notice, Sheet, Text } from '@/ui';

import { createUnitsField } from '@/features/shared/fieldSchemas';
import { joinDetails } from '@/features/shared/names';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { selectRunView } from '../runView';

const countsSchema = z.object({
  outputs: z.array(z.object({ itemId: z.string(), units: createUnitsField({ allowZero: true }) })),
});

export function PackRunForm({ run }: { run: ProductionRun }): ReactElement {
  const { t } = useTranslation();
  const { recipeName, batchesLabel, outputs } = useBooks(selectRunView, run);
  const { submit, errorMessage } = useRecordSubmission('run.pack');
  const form = useForm({
    resolver: zodResolver(countsSchema),
    defaultValues: {
      outputs: outputs.map(({ productItemId }) => ({ itemId: productItemId, units: '' })),
    },
  });

  async function saveCounts(counts: z.output<typeof countsSchema>): Promise<void> {
    const result = await submit({ runId: run.id, ...counts });
    if (result.ok) closeSheet();
  }

  return (
    <Sheet
      title={t('production.pack.title')}
      overline={joinDetails(recipeName, batchesLabel)}
      isDirty={form.formState.isDirty}
      footer={
        <>
          {errorMessage && <Notice status="error" message={errorMessage} />}
          <Button
            label={t('production.pack.save')}
            isLoading={form.formState.isSubmitting}
            onPress={form.handleSubmit(saveCounts)}
          />
        </>
      }
    >
      <Text color="secondary">{t('production.pack.instructions')}</Text>
      {outputs.map(({ id, name }, index) => (
        <FormTextField
          key={id}
          form={form}
          name={`outputs.${index}.units`}
          nextName={index + 1 < outputs.length ? `outputs.${index + 1}.units` : undefined}
          label={name}
          keypad="integer"
          suffix={t('production.pack.unit')}
          autoFocus={index === 0}
        />
      ))}
    </Sheet>
  );
}
