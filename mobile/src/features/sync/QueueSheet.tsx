// The member's rejected records, then those that are waiting to be sent.
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { retryNow } from '@/state/session';
import { useFailedRecords, usePendingRecords, useSyncStatus } from '@/state/syncStatus';
import { Button, EmptyState, Notice, Sheet, showToast, VirtualList } from '@/ui';

import { ClockNotice } from './ClockNotice';
import { PendingRow } from './PendingRow';
import { RejectionRow } from './RejectionRow';
import { useSyncSummary } from './useSyncSummary';

export function QueueSheet(): ReactElement {
  const { t } = useTranslation();
  const { message, status } = useSyncSummary();
  const { quarantinedCount, clockOffsetMs } = useSyncStatus();
  const rejections = useFailedRecords();
  const pendingRecords = usePendingRecords();
  const entries = useMemo(() => [...rejections, ...pendingRecords], [rejections, pendingRecords]);
  const isSynced = status === 'success';

  function sendQueue(): void {
    retryNow();
    showToast(t('sync.queue.retrying'), { status: 'warning' });
  }

  return (
    <Sheet
      title={t('sync.queue.title')}
      isScrollable={false}
      footer={
        pendingRecords.length > 0 && (
          <Button label={t('sync.queue.sendNow')} icon="upload-cloud" onPress={sendQueue} />
        )
      }
    >
      <VirtualList
        items={entries}
        getKey={(entry) => entry.id}
        renderRow={(entry) =>
          'reason' in entry ? <RejectionRow rejection={entry} /> : <PendingRow record={entry} />
        }
        header={
          !isSynced && (
            <>
              {status !== 'warning' && <Notice status={status} message={message} />}
              {clockOffsetMs !== 0 && <ClockNotice offsetMs={clockOffsetMs} />}
              {quarantinedCount > 0 && (
                <Notice
                  status="warning"
                  message={t('sync.queue.quarantined', { count: quarantinedCount })}
                />
              )}
            </>
          )
        }
        empty={
          isSynced && (
            <EmptyState title={t('sync.queue.emptyTitle')} message={t('sync.queue.emptyMessage')} />
          )
        }
      />
    </Sheet>
  );
}
