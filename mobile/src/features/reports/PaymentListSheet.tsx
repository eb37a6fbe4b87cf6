// The payments behind a method of the payment mix or, with no method, behind cash in.
import type { HistoryEntry } from '@loafbook/core/history/entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toPaymentRecord } from '@/features/cash/bank/paymentsCsv';
import { buildHistoryCsv } from '@/features/shared/export/csvRows';
import { useUrlFilter } from '@/features/shared/history/useUrlFilter';
import { useHistory } from '@/state/history';

import { PaymentRow } from './PaymentRow';
import { RecordListSheet } from './RecordListSheet';
import { useReportScope } from './useReportScope';

export function PaymentListSheet(): ReactElement {
  const { t } = useTranslation();
  const filter = { ...useUrlFilter('payment'), ...useReportScope().scope };
  const history = useHistory('payment', filter);
  const isListed = ({ row }: HistoryEntry<'payment'>): boolean =>
    filter.method !== undefined || row.method !== 'credit';
  return (
    <RecordListSheet
      title={t('reports.payments.list')}
      history={{ ...history, entries: history.entries.filter(isListed) }}
      renderRow={({ row }) => <PaymentRow payment={row} />}
      buildCsv={() =>
        buildHistoryCsv('payment', filter, (entries, books) =>
          entries.filter(isListed).map(({ row }) => toPaymentRecord(books, row))
        )
      }
    />
  );
}
