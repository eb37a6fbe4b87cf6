// Deactivates or reactivates a member, after asking. It submits one record, so key it by `active`.
import type { Member } from '@loafbook/core/team/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, requestConfirmation, showToast } from '@/ui';

import { useRecordSubmission } from '../shared/useRecordSubmission';

export function ActivationButton({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { submitFormRecord } = useRecordSubmission('member.update');
  const { id: memberId, name, active } = member;
  const action = active ? 'deactivate' : 'reactivate';

  async function toggleActivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`team.${action}.title`, { name }),
      message: t(`team.${action}.message`),
      confirmLabel: t(`team.${action}.confirm`),
      isDestructive: active,
    });
    if (!isConfirmed) return;
    const result = await submitFormRecord({ memberId, active: !active });
    if (result.ok) showToast(t(`team.${action}.done`, { name }));
    else showToast(result.message, { status: 'error' });
  }

  return (
    <Button
      label={t(`team.${action}.action`)}
      icon={active ? 'user-x' : 'user-check'}
      variant={active ? 'danger' : 'secondary'}
      onPress={toggleActivation}
    />
  );
}
