// The invites that can still be redeemed. Only the server has them.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/state/failureMessages';
import { useServerQuery } from '@/state/serverData';
import { useIsOnline } from '@/state/syncStatus';
import { EmptyState, Notice, Spinner, VirtualList } from '@/ui';

import { InviteRow } from './InviteRow';

export function InviteList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, isLoading, refetch } = useServerQuery('invites', (api) => api.listInvites());

  return (
    <VirtualList
      items={data?.invites ?? []}
      getKey={(invite) => invite.id}
      // The key stops a recycled cell from keeping another invite's pending revocation.
      renderRow={(invite) => <InviteRow key={invite.id} invite={invite} />}
      header={
        <>
          {header}
          {!isOnline && <Notice status="warning" message={t('team.invite.offline')} />}
          {isOnline && error && (
            <Notice
              status="error"
              message={getFailureMessage(error.code)}
              action={{ label: t('team.invites.retry'), onPress: () => void refetch() }}
            />
          )}
          {isLoading && <Spinner />}
        </>
      }
      empty={
        data && (
          <EmptyState
            drawing="doughnut"
            title={t('team.invites.emptyTitle')}
            message={t('team.invites.emptyMessage')}
          />
        )
      }
    />
  );
}
