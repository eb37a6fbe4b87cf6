// Every customer, largest debt first, under the total owed.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { getCustomerSearchText } from '@loafbook/core/customers/contacts';
import type { Customer } from '@loafbook/core/customers/tables';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '@/hooks/useSearch';
import { useBooks } from '@/state/books';
import { EmptyState, IconButton, Notice, Screen, SearchField, VirtualList } from '@/ui';

import { ListHeading } from '../shared/export/ListHeading';
import { buildCustomersCsv } from './buildCustomersCsv';
import { ImportButton } from '../imports/ImportButton';
import { CustomerRow } from './CustomerRow';
import { DebtSummaryCard } from './DebtSummaryCard';
import { openNewCustomerSheet } from './newCustomerRequest';

function selectCustomers(books: Books): Customer[] {
  return sortBy(
    books.listRows('customer'),
    ({ balance }) => -balance,
    ({ refundDue }) => -refundDue,
    ({ name }) => name.toLowerCase()
  );
}

function openCustomer(customerId: string): void {
  router.push(`/customers/${customerId}`);
}

function renderCustomer(customer: Customer): ReactElement {
  return <CustomerRow customer={customer} onPress={openCustomer} />;
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const customers = useBooks(selectCustomers);
  const matches = useSearch(customers, getCustomerSearchText, query);
  const hasCustomers = customers.length > 0;
  const addAction = {
    label: t('customers.add'),
    onPress: () => openNewCustomerSheet({ query: query.trim(), onSelect: openCustomer }),
  };
  return (
    <Screen
      title={t('customers.list.title')}
      overline={t('customers.list.overline')}
      // A corner button would cover the rows' Pay buttons.
      actions={hasCustomers && <IconButton icon="user-plus" {...addAction} />}
      isScrollable={false}
    >
      <VirtualList
        items={matches}
        getKey={(customer) => customer.id}
        renderRow={renderCustomer}
        header={
          hasCustomers && (
            <>
              <SearchField
                label={t('customers.list.search')}
                value={query}
                onChangeText={setQuery}
              />
              {query === '' && (
                <>
                  <DebtSummaryCard customers={customers} />
                  <ListHeading
                    label={t('exports.headings.largestDebtFirst')}
                    buildCsv={buildCustomersCsv}
                  />
                </>
              )}
            </>
          )
        }
        footer={query === '' && <ImportButton kind="customers" />}
        empty={
          hasCustomers ? (
            <Notice message={t('common.picker.noMatches', { query })} />
          ) : (
            <EmptyState
              drawing="box"
              title={t('customers.list.emptyTitle')}
              message={t('customers.list.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
