// The orders to hand over, the standing ones and the recently finished ones.
import type { Books } from '@loafbook/core/books/books';
import { getCustomerSearchText } from '@loafbook/core/customers/contacts';
import { buildOrderLists } from '@loafbook/core/orders/orderLists';
import type { CustomerOrder } from '@loafbook/core/orders/tables';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/features/shared/export/ExportButton';
import { useSearch } from '@/hooks/useSearch';
import { useBooks, useFormatMoney, useToday } from '@/state/books';
import {
  EmptyState,
  IconButton,
  LeadCard,
  Notice,
  Screen,
  SearchField,
  Segments,
  VirtualList,
} from '@/ui';

import { buildOrdersCsv } from './buildOrdersCsv';
import { OrderRow } from './OrderRow';

const LIST_NAMES = ['pending', 'standing', 'settled'] as const;

interface OrderEntry {
  order: CustomerOrder;
  searchText: string;
}

function selectEntries(books: Books, orders: CustomerOrder[]): OrderEntry[] {
  return orders.map((order) => {
    const customer = books.getRow('customer', order.customerId);
    return { order, searchText: customer ? getCustomerSearchText(customer) : '' };
  });
}

function getSearchText(entry: OrderEntry): string {
  return entry.searchText;
}

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('pending');
  const [query, setQuery] = useState('');
  const today = useToday();
  const lists = useBooks(buildOrderLists, today);
  const entries = useBooks(selectEntries, lists[listName]);
  const matches = useSearch(entries, getSearchText, query);
  const kind = listName === 'standing' ? 'standing' : 'single';
  const addAction = {
    label: t('orders.form.newTitle'),
    onPress: () => router.push({ pathname: '/orders/new', params: { kind } }),
  };
  return (
    <Screen
      title={t('navigation.modules.orders')}
      overline={t('orders.list.overline')}
      actions={entries.length > 0 && <IconButton icon="plus" {...addAction} />}
      isScrollable={false}
    >
      <VirtualList
        items={matches}
        getKey={({ order }) => order.id}
        renderRow={({ order }) => <OrderRow order={order} />}
        header={
          <>
            <Segments
              label={t('navigation.modules.orders')}
              options={LIST_NAMES.map((value) => ({
                value,
                label: t(`orders.list.${value}.label`),
              }))}
              value={listName}
              onChange={setListName}
            />
            {entries.length > 0 && (
              <SearchField
                label={t('customers.list.search')}
                value={query}
                onChangeText={setQuery}
              />
            )}
            {entries.length > 0 && listName === 'pending' && query === '' && (
              <LeadCard
                overline={t('orders.list.due')}
                figure={t('orders.list.orderCount', { count: lists.dueCount })}
                caption={t('orders.list.depositsHeld', { amount: formatMoney(lists.depositsHeld) })}
              />
            )}
          </>
        }
        footer={
          matches.length > 0 && (
            <ExportButton
              variant="secondary"
              buildCsv={() =>
                buildOrdersCsv(
                  matches.map(({ order }) => order),
                  today
                )
              }
            />
          )
        }
        empty={
          entries.length > 0 ? (
            <Notice message={t('common.picker.noMatches', { query })} />
          ) : (
            <EmptyState
              drawing="cake"
              title={t(`orders.list.${listName}.emptyTitle`)}
              message={t(`orders.list.${listName}.emptyMessage`)}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
