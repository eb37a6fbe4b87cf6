// Creates a bakery and its first outlet, with the signed-in account as Owner.
import { zodResolver } from '@hookform/resolvers/zod';
import { createBakeryRequestSchema } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createBakery } from '@/state/session';
import { FormTextField } from '@/ui';

import { getNameError } from './getNameError';
import { MembershipForm } from './MembershipForm';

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

  return (
    <MembershipForm
      form={form}
      submitLabel={t('account.create.submit')}
      onDirtyChange={onDirtyChange}
      onSubmit={async (request) => {
        const result = await createBakery(request);
        if (!result.ok) form.setError('root', { message: result.message });
      }}
    >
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
    </MembershipForm>
  );
}
