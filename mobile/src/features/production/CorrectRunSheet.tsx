// Replaces mistyped counts with a correcting record.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useBooks } from '@/state/books';
import { closeSheet, FormTextField, Sheet, Text } from '@/ui';

import type { RunSheetProps } from './RunRoute';
import { selectRunView } from './runView';
import { correctionSchema } from './pack/countsForm';

export function CorrectRunSheet({ run, entry }: RunSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recipeName, outputs } = useBooks(selectRunView, run, entry.children.runOutput);
  const { submitFormRecord, errorMessage } = useRecordSubmission('run.correct');
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      outputs: outputs.map(({ productItemId, actual }) => ({
        itemId: productItemId,
        units: String(actual ?? ''),
      })),
      reason: '',
    },
  });
  const saveCorrection = form.handleSubmit(async (correction) => {
    const result = await submitFormRecord(
      { runId: run.id, ...correction },
      { history: { productionRun: [entry] } }
    );
    if (result.ok) closeSheet();
  });

  return (
    <Sheet
      title={t('production.correct.title')}
      overline={recipeName}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('production.correct.save')}
          onPress={saveCorrection}
        />
      }
    >
      <Text color="secondary">{t('production.correct.instructions')}</Text>
      {outputs.map(({ id, name }, index) => (
        <FormTextField
          key={id}
          form={form}
          name={`outputs.${index}.units`}
          label={name}
          keypad="integer"
          suffix={t('production.pack.unit')}
        />
      ))}
      <FormTextField form={form} name="reason" label={t('production.reason')} />
    </Sheet>
  );
}
