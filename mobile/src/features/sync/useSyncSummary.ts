// The state of sync in a sentence or two, for the capsule and the queue sheet.
import { useTranslation } from 'react-i18next';

import { usePendingRecords, useSyncStatus } from '@/state/syncStatus';
import type { IconName, Status } from '@/ui';

import { joinDetails } from '../shared/names';

export interface SyncSummary {
  message: string;
  /** Fits one line of a small phone, with the most urgent part first. */
  shortMessage: string;
  status: Status;
  icon?: IconName;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { isOnline, pendingCount, failedCount, isStorageFailing, clockOffsetMs, recoveryStatus } =
    useSyncStatus();
  const isOnlySales = usePendingRecords().every((record) => record.type === 'sale.make');
  const records = t(isOnlySales ? 'sync.saleCount' : 'sync.recordCount', { count: pendingCount });
  const hasPending = pendingCount > 0;
  const isClockWrong = clockOffsetMs !== 0;
  const isRecovering = isOnline && recoveryStatus !== null;

  function listParts(length: 'long' | 'short'): string[] {
    return [
      isStorageFailing && t(`sync.${length}.storageFailing`),
      failedCount > 0 && t(`sync.${length}.failed`, { count: failedCount }),
      isRecovering && t(`sync.${length}.recovery.${recoveryStatus}`),
      !isOnline && !hasPending && t(`sync.${length}.offline`),
      hasPending &&
        !isRecovering &&
        t(`sync.${length}.${isOnline ? 'sending' : 'sendsLater'}`, { records }),
      isClockWrong && t(`sync.${length}.wrongClock`),
    ].filter((part) => part !== false);
  }

  const sentences = listParts('long');
  const message = sentences.join(' ') || t('sync.allSent');
  const isMessageLong = sentences.length > 1 || isRecovering;
  const shortMessage = isMessageLong ? joinDetails(...listParts('short')) : message;
  const messages = { message, shortMessage };

  if (sentences.length === 0) return { ...messages, status: 'success' };
  if (failedCount > 0 || isStorageFailing) return { ...messages, status: 'error' };
  if (isRecovering) return { ...messages, status: 'info', icon: 'upload-cloud' };
  if (isClockWrong) return { ...messages, status: 'warning', icon: 'clock' };
  return { ...messages, status: 'info', icon: isOnline ? 'upload-cloud' : 'cloud-off' };
}
