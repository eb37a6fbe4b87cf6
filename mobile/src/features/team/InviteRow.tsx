// An open invite, with the button that revokes it.
import type { OpenInvite } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { useServerMutation } from '@/state/serverData';
import { useIsOnline } from '@/state/syncStatus';
import type { ApiError } from '@/sync/api';
import { Button, ListRow, requestConfirmation, showToast } from '@/ui';

import { getUserName } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import { describeAccess } from './describeAccess';
import { getInviteFailureMessage } from './getInviteFailureMessage';

export function InviteRow({ invite }: { invite: OpenInvite }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const isOnline = useIsOnline();
  const accessText = useBooks(describeAccess, invite);
  const inviterName = useBooks(getUserName, invite.createdBy);
  const revocation = useServerMutation((api, inviteId: string) => api.revokeInvite(inviteId));

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.revoke.title'),
      message: t('team.revoke.message'),
      confirmLabel: t('team.revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync(invite.id).then(
      () => showToast(t('team.revoke.done')),
      (error: ApiError) => showToast(getInviteFailureMessage(error), { status: 'error' })
    );
  }

  return (
    <ListRow
      title={accessText}
      subtitle={t('team.invites.details', {
        name: inviterName,
        time: formatInstant(invite.expiresAt),
      })}
      trailing={
        <Button
          label={t('team.revoke.action')}
          variant="danger"
          size="small"
          isDisabled={!isOnline}
          isLoading={revocation.isPending}
          onPress={revokeInvite}
        />
      }
    />
  );
}
