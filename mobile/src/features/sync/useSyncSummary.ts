// The state of sync in a sentence or two, for the capsule and the queue sheet.
import { useTranslation } from 'react-i18next';

import { usePendingRecords, useSyncStatus } from '@/state/syncStatus';
import type { IconName, Status } from '@/ui';

export interface SyncSummary {
  message: string;
  status: Status;
  icon?: IconName;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { isOnline, pendingCount, failedCount, isStorageFailing } = useSyncStatus();
  const isOnlySales = usePendingRecords().every((record) => record.type === 'sale.make');
  const records = t(isOnlySales ? 'sync.saleCount' : 'sync.recordCount', { count: pendingCount });
  const message = [
    !isOnline && t('sync.offline'),
    !isOnline && pendingCount === 0 && t('sync.keepWorking'),
    pendingCount > 0 && t(isOnline ? 'sync.sending' : 'sync.sendsLater', { records }),
    failedCount > 0 && t('sync.failed', { count: failedCount }),
    isStorageFailing && t('sync.storageFailing'),
  ]
    .filter(Boolean)
    .join(' ');

  if (!message) return { message: t('sync.allSent'), status: 'success' };
  if (failedCount > 0 || isStorageFailing) return { message, status: 'error' };
  return { message, status: 'info', icon: isOnline ? 'upload-cloud' : 'cloud-off' };
}
