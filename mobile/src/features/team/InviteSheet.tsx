// Creates an invite for a role and an outlet, then shows its code.
import { ROLES, type Access } from '@loafbook/core/permissions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/state/failureMessages';
import { useServerMutation } from '@/state/serverData';
import { useIsOnline } from '@/state/syncStatus';
import { Notice, Sheet } from '@/ui';

import { SubmitFooter } from '../shared/SubmitFooter';
import { AccessFields } from './AccessFields';
import { InviteCode } from './InviteCode';
import { ShareInviteButton } from './ShareInviteButton';
import { useAccessForm } from './useAccessForm';

export function InviteSheet(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const params = useLocalSearchParams<{ role?: string }>();
  const initialRole = ROLES.find((role) => role === params.role) ?? 'cashier';
  const form = useAccessForm({ role: initialRole, outletId: null });
  const creation = useServerMutation((api, access: Access) => api.createInvite(access));

  if (creation.isSuccess) {
    return (
      <Sheet title={t('team.code.title')} footer={<ShareInviteButton code={creation.data.code} />}>
        <InviteCode invite={creation.data} access={creation.variables} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('team.invite.title')}
      footer={
        <SubmitFooter
          label={t('team.invite.create')}
          errorMessage={creation.error && getFailureMessage(creation.error.code)}
          isDisabled={!isOnline}
          isLoading={creation.isPending}
          onPress={form.handleSubmit((access) => creation.mutate(access))}
        />
      }
    >
      {!isOnline && <Notice status="warning" message={t('team.invite.offline')} />}
      <AccessFields form={form} />
    </Sheet>
  );
}
