// Joins a bakery with an invite code.
import { zodResolver } from '@hookform/resolvers/zod';
import { redeemInviteRequestSchema } from '@loafbook/core/team/accounts';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { redeemInvite } from '@/state/session';
import { Button, FormTextField } from '@/ui';

import { getNameError } from './getNameError';

export function JoinBakeryForm({
  onDirtyChange,
}: {
  onDirtyChange?: (isDirty: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(redeemInviteRequestSchema, { error: getNameError }),
    defaultValues: { code: '', memberName: '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  const submitForm = form.handleSubmit(async (request) => {
    const result = await redeemInvite(request);
    if (!result.ok) form.setError('code', { message: result.message });
  });

  return (
    <>
      <FormTextField
        form={form}
        name="code"
        nextName="memberName"
        label={t('account.join.code')}
        hint={t('account.join.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="memberName"
        label={t('account.setup.memberName')}
        keypad="name"
        autoComplete="name"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      <Button label={t('account.join.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
