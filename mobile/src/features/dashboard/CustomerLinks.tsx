// The orders due today and what customers owe, for the whole bakery.
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { sumMoney, type Money } from '@loafbook/core/money';
import { buildOrderLists } from '@loafbook/core/orders/orderLists';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

function countDueOrders(books: Books, today: Day): number {
  return buildOrderLists(books, today).dueCount;
}

function sumBalances(books: Books): Money {
  return sumMoney(books.listRows('customer'), ({ balance }) => balance);
}

export function CustomerLinks(): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const dueCount = useBooks(countDueOrders, useToday());
  const owedAmount = useBooks(sumBalances);
  if (dueCount === 0 && owedAmount === 0) return null;
  return (
    <ListCard>
      {dueCount > 0 && (
        <ListRow
          icon="gift"
          title={t('dashboard.ordersDue', { count: dueCount })}
          hasChevron
          onPress={() => router.navigate('/orders')}
        />
      )}
      {owedAmount > 0 && (
        <ListRow
          icon="users"
          title={t('customers.list.total')}
          value={formatMoney(owedAmount)}
          hasChevron
          onPress={() => router.navigate('/customers')}
        />
      )}
    </ListCard>
  );
}
