// What stands against the person whom the route's `userId` names, entry by entry.
import { getStaffAccount, sumStaffDebts } from '@loafbook/core/cash/staffAccounts';
import { isOwnOrSupervised, STAFF_DEBT_KINDS } from '@loafbook/core/cash/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useMember } from '@/state/books';
import { useHistory } from '@/state/history';
import { EmptyState, LeadCard, Sheet, VirtualList } from '@/ui';

import { HistoryFooter } from '../../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../../shared/history/HistoryOfflineNotice';
import { getUserName, joinDetails } from '../../shared/names';
import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { StaffEntryRow } from './StaffEntryRow';

export function StaffAccountSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const viewer = useMember();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const name = useBooks(getUserName, userId);
  const account = useBooks(getStaffAccount, userId);
  const { entries, ...progress } = useHistory('staffEntry', { userId });
  if (!name || !isOwnOrSupervised(viewer, { userId })) {
    return <UnavailableSheet title={t('cash.accounts.overline')} message={t('cash.notFound')} />;
  }

  const total = sumStaffDebts(account);
  const debtLabels = STAFF_DEBT_KINDS.filter((kind) => account[kind] !== 0).map((kind) =>
    t('cash.accounts.kindAmount', {
      kind: t(`cash.accounts.kinds.${kind}`),
      amount: formatMoney(account[kind]),
    })
  );
  return (
    <Sheet title={name} overline={t('cash.accounts.overline')} isScrollable={false}>
      <VirtualList
        items={entries}
        getKey={({ row }) => row.id}
        renderRow={({ row }) => <StaffEntryRow entry={row} />}
        onEndReached={progress.loadMore}
        header={
          <>
            <LeadCard
              color={total > 0 ? 'orange' : 'teal'}
              overline={t('cash.accounts.total')}
              figure={formatMoney(total)}
              caption={joinDetails(...debtLabels) || undefined}
            />
            <HistoryOfflineNotice {...progress} />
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
    </Sheet>
  );
}
