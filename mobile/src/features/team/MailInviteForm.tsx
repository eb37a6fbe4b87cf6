// Asks the server to mail an invite's code.
import { zodResolver } from '@hookform/resolvers/zod';
import { mailInviteRequestSchema } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerMutation } from '@/state/serverData';
import { Button, FormTextField, showToast } from '@/ui';

import { getInviteFailureMessage } from './getInviteFailureMessage';

export function MailInviteForm({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useServerMutation((api, email: string) =>
    api.mailInvite(code, email)
  );
  const form = useForm({
    resolver: zodResolver(mailInviteRequestSchema, { error: () => t('account.email.invalid') }),
    defaultValues: { code, email: '' },
  });

  const mailInvite = form.handleSubmit(({ email }) =>
    mutate(email, {
      onSuccess: () => showToast(t('team.mail.sent', { email })),
      onError: (error) => form.setError('email', { message: getInviteFailureMessage(error) }),
    })
  );

  return (
    <>
      <FormTextField
        form={form}
        name="email"
        label={t('team.mail.label')}
        keypad="email"
        autoComplete="off"
        onSubmitEditing={isPending ? undefined : mailInvite}
      />
      <Button
        label={t('team.mail.action')}
        icon="mail"
        variant="secondary"
        isLoading={isPending}
        onPress={mailInvite}
      />
    </>
  );
}
