// One driver's closed trips, newest first. It scrolls itself, beneath `header`.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '@/state/history';
import { VirtualList } from '@/ui';

import { ListHeading } from '../../shared/export/ListHeading';
import { HistoryFooter } from '../../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../../shared/history/HistoryOfflineNotice';
import { buildTripsCsv } from './buildTripsCsv';
import { TripRow } from './TripRow';

interface DriverTripListProps {
  driverMemberId: string;
  header: ReactNode;
  empty?: ReactNode;
}

export function DriverTripList({
  driverMemberId,
  header,
  empty,
}: DriverTripListProps): ReactElement {
  const { t } = useTranslation();
  const { entries, ...progress } = useHistory('trip', { driverMemberId });
  const closedEntries = entries.filter(({ row }) => row.status === 'closed');
  const hasTrips = closedEntries.length > 0;
  return (
    <VirtualList
      items={closedEntries}
      getKey={({ row }) => row.id}
      renderRow={(entry) => <TripRow entry={entry} />}
      onEndReached={progress.loadMore}
      header={
        <>
          {header}
          {hasTrips && (
            <ListHeading
              label={t('trip.pastTrips')}
              buildCsv={() => buildTripsCsv({ driverMemberId })}
            />
          )}
        </>
      }
      empty={progress.status === 'complete' && empty}
      footer={
        <>
          {hasTrips && <HistoryOfflineNotice {...progress} />}
          <HistoryFooter {...progress} />
        </>
      }
    />
  );
}
