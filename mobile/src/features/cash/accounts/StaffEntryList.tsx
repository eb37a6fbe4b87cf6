// The entries of one staff account, newest first. It scrolls itself, beneath `header`.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '@/state/history';
import { EmptyState, VirtualList } from '@/ui';

import { ListHeading } from '../../shared/export/ListHeading';
import { HistoryFooter } from '../../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../../shared/history/HistoryOfflineNotice';
import { buildStaffEntriesCsv } from './staffCsv';
import { StaffEntryRow } from './StaffEntryRow';

interface StaffEntryListProps {
  userId: string;
  header: ReactNode;
}

export function StaffEntryList({ userId, header }: StaffEntryListProps): ReactElement {
  const { t } = useTranslation();
  const { entries, ...progress } = useHistory('staffEntry', { userId });
  return (
    <VirtualList
      items={entries}
      getKey={({ row }) => row.id}
      renderRow={({ row }) => <StaffEntryRow entry={row} />}
      onEndReached={progress.loadMore}
      header={
        <>
          {header}
          <HistoryOfflineNotice {...progress} />
          {entries.length > 0 && (
            <ListHeading
              label={t('exports.headings.newestFirst')}
              buildCsv={() => buildStaffEntriesCsv(userId)}
            />
          )}
        </>
      }
      empty={
        progress.status === 'complete' && (
          <EmptyState
            title={t('cash.accounts.emptyTitle')}
            message={t('cash.accounts.emptyMessage')}
          />
        )
      }
      footer={<HistoryFooter {...progress} />}
    />
  );
}
