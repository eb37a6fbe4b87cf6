// Links to the bank check and staff accounts for a Manager, and to their own account for others.
import type { Books } from '@loafbook/core/books/books';
import { sumStaffDebts } from '@loafbook/core/cash/staffAccounts';
import { sumMoney, type Money } from '@loafbook/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useMember, usePermission } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

/** A member's books hold only the accounts that they may see. */
function selectOutstanding(books: Books): Money {
  return sumMoney(books.listRows('staffAccount'), sumStaffDebts);
}

export function CashLinks(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { userId } = useMember();
  const canSupervise = usePermission('supervise');
  const outstanding = useBooks(selectOutstanding);
  return (
    <ListCard>
      {canSupervise && (
        <ListRow
          icon="credit-card"
          title={t('cash.bank.title')}
          subtitle={t('cash.bank.subtitle')}
          hasChevron
          onPress={() => router.navigate('/shift/bank')}
        />
      )}
      <ListRow
        icon="book"
        title={t(canSupervise ? 'cash.accounts.title' : 'cash.accounts.own')}
        subtitle={t(canSupervise ? 'cash.accounts.subtitle' : 'cash.accounts.ownSubtitle')}
        value={formatMoney(outstanding)}
        hasChevron
        onPress={() =>
          router.navigate(canSupervise ? '/shift/accounts' : `/shift/accounts/${userId}`)
        }
      />
    </ListCard>
  );
}
