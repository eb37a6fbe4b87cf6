// The payments behind a method of the payment mix or, with no method, behind cash in.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUrlFilter } from '@/features/shared/history/useUrlFilter';
import { useHistory } from '@/state/history';

import { PaymentRow } from './PaymentRow';
import { RecordListSheet } from './RecordListSheet';
import { useReportScope } from './useReportScope';

export function PaymentListSheet(): ReactElement {
  const { t } = useTranslation();
  const filter = useUrlFilter('payment');
  const history = useHistory('payment', { ...filter, ...useReportScope().scope });
  const entries = history.entries.filter(({ row }) => filter.method || row.method !== 'credit');
  return (
    <RecordListSheet
      title={t('reports.payments.list')}
      history={{ ...history, entries }}
      renderRow={({ row }) => <PaymentRow payment={row} />}
    />
  );
}
