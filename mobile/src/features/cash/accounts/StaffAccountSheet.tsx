// What stands against the person whom the route's `userId` names, entry by entry, and their trips.
import type { Books } from '@loafbook/core/books/books';
import {
  getSettlePermission,
  getStaffAccount,
  sumStaffDebts,
} from '@loafbook/core/cash/staffAccounts';
import { isOwnOrSupervised, STAFF_DEBT_KINDS } from '@loafbook/core/cash/tables';
import { hasPermission } from '@loafbook/core/permissions';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useMember } from '@/state/books';
import { LeadCard, Notice, Segments, Sheet } from '@/ui';

import { DriverTripList } from '../../distribution/trip/DriverTripList';
import { getUserName, joinDetails } from '../../shared/names';
import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { SettleDebtButtons } from './SettleDebtButtons';
import { StaffEntryList } from './StaffEntryList';

const VIEWS = ['entries', 'trips'] as const;

function selectDriverMemberId(books: Books, userId: string): string | undefined {
  return books.findRows('member', 'userId', userId).find((member) => hasPermission(member, 'drive'))
    ?.id;
}

export function StaffAccountSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const viewer = useMember();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const name = useBooks(getUserName, userId);
  const account = useBooks(getStaffAccount, userId);
  const driverMemberId = useBooks(selectDriverMemberId, userId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('entries');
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
  const canSettle =
    hasPermission(viewer, getSettlePermission(viewer.userId, userId)) &&
    STAFF_DEBT_KINDS.some((kind) => account[kind] > 0);
  const header = (
    <>
      <LeadCard
        color={total > 0 ? 'orange' : 'teal'}
        overline={t('cash.accounts.total')}
        figure={formatMoney(total)}
        caption={joinDetails(...debtLabels) || undefined}
      />
      {driverMemberId !== undefined && (
        <Segments
          label={t('cash.accounts.view')}
          options={VIEWS.map((value) => ({ value, label: t(`cash.accounts.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={name}
      overline={t('cash.accounts.overline')}
      isScrollable={false}
      footer={canSettle && <SettleDebtButtons userId={userId} />}
    >
      {view === 'trips' && driverMemberId ? (
        <DriverTripList
          driverMemberId={driverMemberId}
          header={header}
          empty={<Notice message={t('trip.noPastTrips')} />}
        />
      ) : (
        <StaffEntryList userId={userId} header={header} />
      )}
    </Sheet>
  );
}
