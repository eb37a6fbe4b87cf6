// When a member's device last reached the server. It warns once that is a day ago.
import { DAY_MS } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import type { SyncTimes } from './useSyncTimes';

interface SyncTimeBadgeProps extends SyncTimes {
  memberId: string;
}

export function SyncTimeBadge({ memberId, syncTimes, loadedAt }: SyncTimeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const syncedAt = syncTimes.find((syncTime) => syncTime.memberId === memberId)?.syncedAt;
  if (!syncedAt)
    return <StatusBadge status="neutral" icon="cloud-off" label={t('team.sync.never')} />;

  const isStale = loadedAt - Date.parse(syncedAt) >= DAY_MS;
  return (
    <StatusBadge
      status={isStale ? 'warning' : 'success'}
      label={t('team.sync.last', { time: formatInstant(syncedAt) })}
    />
  );
}
