// The first sign-in step: the address to mail a code to.
import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/ui';

import { PageHeading } from './PageHeading';
import type { SignIn } from './useSignIn';

export function EmailForm({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema, { error: () => t('account.email.invalid') }),
    defaultValues: { email: signIn.email },
  });
  const submitForm = form.handleSubmit(({ email }) => signIn.requestCode(email));

  return (
    <>
      <PageHeading title={t('account.email.title')} message={t('account.email.message')} />
      <FormTextField
        form={form}
        name="email"
        label={t('account.email.label')}
        keypad="email"
        enterKeyHint="send"
        error={signIn.error}
        onChange={signIn.clearError}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('account.email.submit')}
        isLoading={signIn.pendingRequest !== null}
        onPress={submitForm}
      />
    </>
  );
}
