// The closed trips behind a row of the drivers report.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PastTripRow } from '@/features/distribution/hub/PastTripRow';
import { buildTripsCsv } from '@/features/distribution/trip/buildTripsCsv';
import { useUrlFilter } from '@/features/shared/history/useUrlFilter';
import { useHistory } from '@/state/history';

import { RecordListSheet } from './RecordListSheet';
import { useReportScope } from './useReportScope';

export function TripListSheet(): ReactElement {
  const { t } = useTranslation();
  const filter = { ...useUrlFilter('trip'), ...useReportScope().scope };
  const history = useHistory('trip', filter);
  const entries = history.entries.filter(({ row }) => row.status === 'closed');
  return (
    <RecordListSheet
      title={t('reports.drivers.trips')}
      history={{ ...history, entries }}
      renderRow={(entry) => <PastTripRow entry={entry} />}
      buildCsv={() => buildTripsCsv(filter)}
    />
  );
}
