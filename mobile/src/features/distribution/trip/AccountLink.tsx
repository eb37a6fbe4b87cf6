// Opens a driver's account, and shows what stands against them.
import { getStaffAccount, sumStaffDebts } from '@loafbook/core/cash/staffAccounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useMember } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function AccountLink({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const isOwn = useMember().userId === userId;
  const account = useBooks(getStaffAccount, userId);
  return (
    <ListCard>
      <ListRow
        icon="book"
        title={t(isOwn ? 'cash.accounts.own' : 'trip.driverAccount')}
        subtitle={t('cash.accounts.total')}
        value={formatMoney(sumStaffDebts(account))}
        hasChevron
        onPress={() => router.navigate(`/trip/accounts/${userId}`)}
      />
    </ListCard>
  );
}
