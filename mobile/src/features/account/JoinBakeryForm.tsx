// Joins a bakery with an invite code.
import { zodResolver } from '@hookform/resolvers/zod';
import { redeemInviteRequestSchema } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { redeemInvite } from '@/state/session';
import { FormTextField } from '@/ui';

import { getNameError } from './getNameError';
import { MembershipForm } from './MembershipForm';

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

  return (
    <MembershipForm
      form={form}
      submitLabel={t('account.join.submit')}
      onDirtyChange={onDirtyChange}
      onSubmit={async (request) => {
        const result = await redeemInvite(request);
        if (!result.ok) form.setError('code', { message: result.message });
      }}
    >
      <FormTextField
        form={form}
        name="code"
        nextName="memberName"
        label={t('account.join.code')}
        hint={t('account.join.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </MembershipForm>
  );
}
