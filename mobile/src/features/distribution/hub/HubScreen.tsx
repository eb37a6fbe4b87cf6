// Every van and shop as it stands now, above the closed trips.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/features/shared/export/ListHeading';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { useHistory } from '@/state/history';
import { Screen, VirtualList } from '@/ui';

import { buildTripsCsv } from '../trip/buildTripsCsv';
import { OutletCards } from './OutletCards';
import { PastTripRow } from './PastTripRow';

export function HubScreen(): ReactElement {
  const { t } = useTranslation();
  const { entries, ...progress } = useHistory('trip', {});
  const closedTrips = useMemo(
    () => entries.filter(({ row }) => row.status === 'closed'),
    [entries]
  );
  const hasClosedTrips = closedTrips.length > 0;

  return (
    <Screen title={t('vans.title')} overline={t('vans.overline')} isScrollable={false}>
      <VirtualList
        items={closedTrips}
        getKey={({ row }) => row.id}
        renderRow={(entry) => <PastTripRow entry={entry} />}
        onEndReached={progress.loadMore}
        header={
          <>
            <OutletCards />
            {hasClosedTrips && (
              <ListHeading label={t('vans.pastTrips')} buildCsv={() => buildTripsCsv({})} />
            )}
          </>
        }
        footer={
          <>
            {hasClosedTrips && <HistoryOfflineNotice {...progress} />}
            <HistoryFooter {...progress} />
          </>
        }
      />
    </Screen>
  );
}
