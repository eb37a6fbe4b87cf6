// One customer: their balance, what can be done about it, and their ledger.
import { listLedgerLines } from '@loafbook/core/customers/statement';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '@/state/history';
import { Button, IconButton, Notice, SectionHeading, Sheet, VirtualList } from '@/ui';

import { HistoryFooter } from '../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../shared/history/HistoryOfflineNotice';
import type { CustomerProps } from './createCustomerRoute';
import { CustomerSummary } from './CustomerSummary';
import { LedgerRow } from './LedgerRow';

export function CustomerSheet({ customer }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const { id: customerId, name, phone, balance } = customer;
  const { entries, ...progress } = useHistory('customerEntry', { customerId });
  const completeAfter = progress.status === 'complete' ? undefined : progress.completeAfter;
  const lines = useMemo(() => {
    // Entries may be missing before `completeAfter`, so a running balance there would be wrong.
    const rows = entries
      .map(({ row }) => row)
      .filter(({ createdAt }) => !completeAfter || createdAt >= completeAfter);
    return listLedgerLines(rows, balance);
  }, [entries, completeAfter, balance]);

  return (
    <Sheet
      title={name}
      overline={phone ?? t('customers.customer')}
      isScrollable={false}
      actions={
        <IconButton
          icon="edit-2"
          label={t('customers.form.editTitle')}
          onPress={() => router.push(`/customers/${customerId}/edit`)}
        />
      }
      footer={
        balance > 0 && (
          <Button
            label={t('customers.payment.repayment.title')}
            onPress={() => router.push(`/customers/${customerId}/pay`)}
          />
        )
      }
    >
      <VirtualList
        items={lines}
        getKey={({ entry }) => entry.id}
        renderRow={(line) => <LedgerRow {...line} />}
        header={
          <>
            <CustomerSummary customer={customer} />
            <SectionHeading>{t('customers.ledger.title')}</SectionHeading>
          </>
        }
        empty={progress.status === 'complete' && <Notice message={t('customers.ledger.empty')} />}
        footer={
          <>
            <HistoryOfflineNotice {...progress} />
            <HistoryFooter {...progress} />
          </>
        }
        onEndReached={progress.status === 'partial' ? progress.loadMore : undefined}
      />
    </Sheet>
  );
}
