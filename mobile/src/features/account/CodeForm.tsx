// The second sign-in step: the mailed code.
import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeCode, SIGN_IN_CODE_LENGTH } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Notice, Row } from '@/ui';

import { PageHeading } from './PageHeading';
import type { SignIn } from './useSignIn';

// Checking the length here keeps an incomplete code from using one of the limited attempts.
const codeFormSchema = z.object({
  code: z.string().overwrite(normalizeCode).length(SIGN_IN_CODE_LENGTH),
});

export function CodeForm({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const { email, pendingRequest } = signIn;
  const form = useForm({
    resolver: zodResolver(codeFormSchema, {
      error: () => t('account.code.invalid', { length: SIGN_IN_CODE_LENGTH }),
    }),
    defaultValues: { code: '' },
  });
  const submitForm = form.handleSubmit(({ code }) => signIn.submitCode(code));

  return (
    <>
      <PageHeading
        title={t('account.code.title')}
        message={t('account.code.message', { email, length: SIGN_IN_CODE_LENGTH })}
      />
      {signIn.isCodeResent && pendingRequest !== 'requestCode' && (
        <Notice status="success" message={t('account.code.resent')} />
      )}
      <FormTextField
        form={form}
        name="code"
        label={t('account.code.label')}
        keypad="integer"
        autoComplete="one-time-code"
        autoFocus
        error={signIn.error}
        onChange={signIn.clearError}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('account.code.submit')}
        isLoading={pendingRequest === 'submitCode'}
        onPress={submitForm}
      />
      <Row align="stretch">
        <Button
          label={t('account.code.resend')}
          variant="secondary"
          size="small"
          flex={1}
          isLoading={pendingRequest === 'requestCode'}
          onPress={() => signIn.requestCode(email)}
        />
        <Button
          label={t('account.code.changeEmail')}
          variant="secondary"
          size="small"
          flex={1}
          isDisabled={pendingRequest !== null}
          onPress={signIn.changeEmail}
        />
      </Row>
    </>
  );
}
