// Cancels a run, after saying what that does to stock at its stage.
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@loafbook/core/limits';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextField } from '@/features/shared/fieldSchemas';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useBooks, usePermission } from '@/state/books';
import { closeSheet, FormTextField, Notice, Sheet, showToast, Text } from '@/ui';

import type { RunSheetProps } from './RunRoute';
import { selectRunView } from './runView';

const schema = z.object({ reason: createTextField(LIMITS.noteLength) });

export function CancelRunSheet({ run, entry }: RunSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recipeName } = useBooks(selectRunView, run);
  const canSupervise = usePermission('supervise');
  const { submitFormRecord, errorMessage } = useRecordSubmission('run.cancel');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const seenPacked = run.packedAt !== null;
  const needsApproval = !canSupervise && run.stage !== 'mixing' && run.stage !== 'cancelled';
  const cancelRun = form.handleSubmit(async ({ reason }) => {
    const result = await submitFormRecord(
      { runId: run.id, reason, seenPacked },
      { history: { productionRun: [entry] } }
    );
    if (!result.ok) return;
    showToast(t('production.cancel.effects.cancelled'));
    closeSheet();
  });

  return (
    <Sheet
      title={t('production.cancel.title')}
      overline={recipeName}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          variant="danger"
          label={t('production.cancel.confirm')}
          onPress={cancelRun}
        />
      }
    >
      <Notice
        status="warning"
        message={t(`production.cancel.effects.${seenPacked ? 'ready' : run.stage}`)}
      />
      {seenPacked && <Notice message={t('production.cancel.wrongCount')} />}
      {needsApproval && <Text color="secondary">{t('production.cancel.needsApproval')}</Text>}
      <FormTextField form={form} name="reason" label={t('production.reason')} autoFocus />
    </Sheet>
  );
}
