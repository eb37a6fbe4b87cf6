// The closed trips behind a row of the drivers report.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PastTripRow } from '@/features/distribution/hub/PastTripRow';
import { useUrlFilter } from '@/features/shared/history/useUrlFilter';
import { useHistory } from '@/state/history';

import { RecordListSheet } from './RecordListSheet';
import { useReportScope } from './useReportScope';

export function TripListSheet(): ReactElement {
  const { t } = useTranslation();
  const history = useHistory('trip', { ...useUrlFilter('trip'), ...useReportScope().scope });
  const entries = history.entries.filter(({ row }) => row.status === 'closed');
  return (
    <RecordListSheet
      title={t('reports.drivers.trips')}
      history={{ ...history, entries }}
      renderRow={(entry) => <PastTripRow entry={entry} />}
    />
  );
}
