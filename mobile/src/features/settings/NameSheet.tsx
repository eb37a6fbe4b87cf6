// Changes the name that the member's records show.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMember } from '@/state/books';
import { closeSheet, FormTextField, Sheet, showToast } from '@/ui';

import { createTextField } from '../shared/fieldSchemas';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';

const nameFormSchema = z.object({ name: createTextField() });

export function NameSheet(): ReactElement {
  const { t } = useTranslation();
  const { name } = useMember();
  const { submitFormRecord, errorMessage } = useRecordSubmission('member.rename');
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });
  const { isDirty, isSubmitting } = form.formState;

  const saveName = form.handleSubmit(async (edit) => {
    const result = await submitFormRecord(edit);
    if (!result.ok) return;
    showToast(t('settings.name.saved'));
    closeSheet();
  });

  return (
    <Sheet
      title={t('settings.name.title')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('settings.name.save')}
          errorMessage={errorMessage}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={saveName}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        keypad="name"
        autoComplete="name"
        onSubmitEditing={isDirty ? saveName : undefined}
      />
    </Sheet>
  );
}
