// Everyone who has a staff account, largest debt first.
import type { Books } from '@loafbook/core/books/books';
import { sumStaffDebts } from '@loafbook/core/cash/staffAccounts';
import { sortBy } from '@loafbook/core/collections';
import { sumMoney, type Money } from '@loafbook/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { EmptyState, LeadCard, ListRow, Sheet, VirtualList } from '@/ui';

import { ListHeading } from '../../shared/export/ListHeading';
import { getUserName } from '../../shared/names';
import { buildStaffAccountsCsv } from './staffCsv';

function selectAccounts(books: Books): { userId: string; name: string; debt: Money }[] {
  const accounts = books.listRows('staffAccount').map((account) => ({
    userId: account.id,
    name: getUserName(books, account.id),
    debt: sumStaffDebts(account),
  }));
  return sortBy(
    accounts,
    ({ debt }) => -debt,
    ({ name }) => name
  );
}

export function StaffAccountsSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const accounts = useBooks(selectAccounts);
  const total = sumMoney(accounts, ({ debt }) => debt);
  return (
    <Sheet title={t('cash.accounts.title')} isScrollable={false}>
      <VirtualList
        items={accounts}
        getKey={({ userId }) => userId}
        renderRow={({ userId, name, debt }) => (
          <ListRow
            title={name}
            value={formatMoney(debt)}
            hasChevron
            onPress={() => router.navigate(`/shift/accounts/${userId}`)}
          />
        )}
        header={
          accounts.length > 0 && (
            <>
              <LeadCard overline={t('cash.accounts.total')} figure={formatMoney(total)} />
              <ListHeading
                label={t('exports.headings.largestDebtFirst')}
                buildCsv={() => buildStaffAccountsCsv(accounts.map(({ userId }) => userId))}
              />
            </>
          )
        }
        empty={
          <EmptyState
            title={t('cash.accounts.emptyTitle')}
            message={t('cash.accounts.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
