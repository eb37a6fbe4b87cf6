// The member's rejected records, then those that are waiting to be sent.
import type { Rejection } from '@loafbook/core/review/tables';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { retryNow } from '@/state/session';
import { useFailedRecords, usePendingRecords, useSyncStatus } from '@/state/syncStatus';
import { Button, EmptyState, Notice, Sheet, showToast, VirtualList } from '@/ui';

import { type QueueEntry, QueueRow } from './QueueRow';
import { useSyncSummary } from './useSyncSummary';

function toQueueEntry({ id, recordType, dataJson, createdAt, reason }: Rejection): QueueEntry {
  return { id, type: recordType, data: JSON.parse(dataJson), at: createdAt, reason };
}

export function QueueSheet(): ReactElement {
  const { t } = useTranslation();
  const { message, status } = useSyncSummary();
  const { quarantinedCount } = useSyncStatus();
  const rejections = useFailedRecords();
  const pendingRecords = usePendingRecords();
  const entries = useMemo<QueueEntry[]>(
    () => [...rejections.map(toQueueEntry), ...pendingRecords],
    [rejections, pendingRecords]
  );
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
        renderRow={(entry) => <QueueRow entry={entry} />}
        header={
          !isSynced && (
            <>
              <Notice status={status} message={message} />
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
