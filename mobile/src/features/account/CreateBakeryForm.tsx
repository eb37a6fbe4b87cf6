// Creates a bakery and its first outlet, with the signed-in account as Owner.
import { zodResolver } from '@hookform/resolvers/zod';
import { createBakeryRequestSchema } from '@loafbook/core/team/accounts';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createBakery } from '@/state/session';
import { Button, FormTextField, Notice } from '@/ui';

import { getNameError } from './getNameError';

export function CreateBakeryForm({
  onDirtyChange,
}: {
  onDirtyChange?: (isDirty: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createBakeryRequestSchema, { error: getNameError }),
    defaultValues: { name: '', outletName: t('account.create.defaultOutletName'), memberName: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  const submitForm = form.handleSubmit(async (request) => {
    const result = await createBakery(request);
    if (!result.ok) form.setError('root', { message: result.message });
  });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="outletName"
        label={t('account.create.name')}
        keypad="name"
      />
      <FormTextField
        form={form}
        name="outletName"
        nextName="memberName"
        label={t('account.create.outletName')}
        hint={t('account.create.outletHint')}
        keypad="name"
        selectTextOnFocus
      />
      <FormTextField
        form={form}
        name="memberName"
        label={t('account.setup.memberName')}
        keypad="name"
        autoComplete="name"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      {errors.root?.message ? <Notice status="error" message={errors.root.message} /> : null}
      <Button label={t('account.create.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
